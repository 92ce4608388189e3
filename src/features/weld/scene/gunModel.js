import {
  Color,
  CylinderGeometry,
  Group,
  LatheGeometry,
  Matrix4,
  QuadraticBezierCurve3,
  TubeGeometry,
  Vector2,
  Vector3,
} from 'three';
import { RADIANS_PER_DEGREE } from '../../../common/math/scalar.js';
import { MM_PER_INCH } from '../../../common/units/conversions.js';
import { createShaderMesh } from '../../../components/coupon-scene/model/meshes.js';
import { GUN_SHADERS } from './shaders/gunShaders.js';

const RADIAL_SEGMENT_COUNT = 36;
const NECK_SEGMENT_COUNT = 20;
const NECK_RADIUS_MM = 5.2;
const WIRE_RADIUS_MM = 0.4;

// Lathe profiles: a radius, then a distance from the contact tip's end, for each corner, in millimetres.
const CONTACT_TIP_PROFILE = [0.4, 0, 1.3, 0, 1.8, 0.5, 2.7, 4, 2.7, 12];
const NOZZLE_PROFILE = [
  4.2, 8, 4.1, 2.4, 4.4, 2, 5, 2, 5.3, 2.4, 7.3, 13, 7.5, 15, 7.5, 22, 7.1, 22.3, 7.5, 22.6, 7.5, 24, 7.1,
  24.3, 7.5, 24.6, 7.5, 29.6, 7.1, 30,
];
const INSULATOR_PROFILE = [7, 30, 7.8, 30.3, 7.9, 31, 7.9, 35, 7.2, 36.5, 5, 38];
const HANDLE_PROFILE = [5, 0, 9, 1, 11, 5, 13, 24, 14, 70, 12, 120];
const NECK_START_MM = 34;

const FINISHES = {
  copper: { color: '#F0A47E', roughness: 0.3, metalness: 0.95 },
  chrome: { color: '#C9CED4', roughness: 0.14, metalness: 1 },
  plastic: { color: '#2B2E33', roughness: 0.35, metalness: 0.5 },
};

function createLathe(profile) {
  const points = Array.from({ length: profile.length / 2 }, (_, index) =>
    new Vector2().fromArray(profile, 2 * index),
  );
  return new LatheGeometry(points, RADIAL_SEGMENT_COUNT);
}

/** The neck runs along +y and is bent at its middle, toward +x. */
function createNeckGeometries({ neckBendDeg, neckLengthIn }) {
  const halfLengthMm = (neckLengthIn * MM_PER_INCH) / 2;
  const bendRad = neckBendDeg * RADIANS_PER_DEGREE;
  const rearDirection = new Vector3(Math.sin(bendRad), Math.cos(bendRad), 0);
  const bendPoint = new Vector3(0, Math.max(halfLengthMm, NECK_START_MM + 10), 0);
  const endPoint = bendPoint.clone().addScaledVector(rearDirection, halfLengthMm);
  const path = new QuadraticBezierCurve3(new Vector3(0, NECK_START_MM, 0), bendPoint, endPoint);
  return {
    neck: new TubeGeometry(path, NECK_SEGMENT_COUNT, NECK_RADIUS_MM, RADIAL_SEGMENT_COUNT),
    handle: createLathe(HANDLE_PROFILE)
      .rotateZ(-bendRad)
      .translate(...endPoint),
  };
}

/** The gun and its wire. `sceneUniforms` are those of the weld lighting. */
export function createGunModel(torch, sceneUniforms) {
  function createPart(bufferGeometry, { color, roughness, metalness, isWire = false }) {
    const uniforms = {
      ...sceneUniforms,
      partColor: { value: new Color(color) },
      partRoughness: { value: roughness },
      partMetalness: { value: metalness },
      wireWeight: { value: Number(isWire) },
    };
    const mesh = createShaderMesh(bufferGeometry, { ...GUN_SHADERS, uniforms, transparent: true });
    mesh.renderOrder = 2;
    return mesh;
  }

  const { neck, handle } = createNeckGeometries(torch);
  const unitWire = new CylinderGeometry(WIRE_RADIUS_MM, WIRE_RADIUS_MM, 1, 10).translate(0, -0.5, 0);
  const wire = createPart(unitWire, { ...FINISHES.copper, isWire: true });
  const object = new Group().add(
    wire,
    createPart(createLathe(CONTACT_TIP_PROFILE), FINISHES.copper),
    createPart(createLathe(NOZZLE_PROFILE), FINISHES.copper),
    createPart(createLathe(INSULATOR_PROFILE), FINISHES.plastic),
    createPart(neck, FINISHES.chrome),
    createPart(handle, FINISHES.plastic),
  );
  const bendAxis = new Vector3();
  const sideAxis = new Vector3();
  const basis = new Matrix4();

  return {
    object,

    /** The contact tip stands `stickoutMm` from `tip`, and the wire ends `gapMm` short of it. */
    setPose({ tip, gunDirection, stickoutMm }, gapMm) {
      bendAxis.set(-1, 0, 0).projectOnPlane(gunDirection).normalize();
      sideAxis.crossVectors(bendAxis, gunDirection);
      object.quaternion.setFromRotationMatrix(basis.makeBasis(bendAxis, gunDirection, sideAxis));
      object.position.copy(tip).addScaledVector(gunDirection, stickoutMm);
      wire.scale.y = Math.max(WIRE_RADIUS_MM, stickoutMm - gapMm);
    },
  };
}
