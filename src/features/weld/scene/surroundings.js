import { DoubleSide, InstancedBufferGeometry, PlaneGeometry, Vector2 } from 'three';
import { COUPON_LENGTH_MM } from '../../../common/welding/beadGeometry.js';
import { getPlateOutlines } from '../../../common/welding/jointPlates.js';
import { JOINTS } from '../../../common/welding/options.js';
import { trimPlateOutline } from '../../../components/coupon-scene/model/couponShape.js';
import { createShaderMesh } from '../../../components/coupon-scene/model/meshes.js';
import { ARC_SHADERS, SPARK_COUNT, SPARK_SHADERS } from './shaders/arcShaders.js';
import { TABLE_SHADERS } from './shaders/tableShaders.js';

const TABLE_SIZE_MM = 700;

/** The fixture table under the coupon, or behind it for vertical up. */
export function createTableMesh(geometry, sceneUniforms) {
  const corners = trimPlateOutline(geometry, getPlateOutlines(geometry).flat());
  const xsMm = corners.map(([xMm]) => xMm);
  const uniforms = {
    ...sceneUniforms,
    footprintMm: { value: new Vector2(Math.min(...xsMm), Math.max(...xsMm)) },
  };
  const plane = new PlaneGeometry(TABLE_SIZE_MM, TABLE_SIZE_MM)
    .translate(COUPON_LENGTH_MM / 2, 0, Math.min(...corners.map(([, yMm]) => yMm)) - 1)
    .rotateX(JOINTS[geometry.joint].isFillet ? Math.PI / 4 : 0);
  const mesh = createShaderMesh(plane, { ...TABLE_SHADERS, uniforms });
  // After the coupon, so that the depth test rejects what the coupon covers.
  mesh.renderOrder = 1;
  return mesh;
}

/**
 * The arc with its glow, and the sparks. Both are drawn over everything else. With the arc off they shrink
 * to nothing but are still drawn, so that their shaders are compiled before the strike.
 */
export function createArcMeshes(uniforms) {
  const parameters = {
    uniforms,
    side: DoubleSide,
    transparent: true,
    depthTest: false,
    depthWrite: false,
    premultipliedAlpha: true,
  };
  const sparkQuads = new InstancedBufferGeometry().copy(new PlaneGeometry(2, 2));
  sparkQuads.instanceCount = SPARK_COUNT;
  const arc = createShaderMesh(new PlaneGeometry(2, 2), { ...parameters, ...ARC_SHADERS });
  const sparks = createShaderMesh(sparkQuads, { ...parameters, ...SPARK_SHADERS });
  arc.renderOrder = sparks.renderOrder = 3;
  return { arc, sparks };
}
