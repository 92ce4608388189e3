import { DataTexture, FloatType, Mesh, ShaderMaterial } from 'three';

/** Vertex shaders move these meshes' vertices, so their bounds say nothing and they are never culled. */
export function createShaderMesh(bufferGeometry, materialParameters) {
  const mesh = new Mesh(bufferGeometry, new ShaderMaterial(materialParameters));
  mesh.frustumCulled = false;
  return mesh;
}

/** Wraps `values` without copying. Shaders read it with `texelFetch`: phones cannot filter 32-bit floats. */
export function createFloatTexture(values, width, height, format) {
  const texture = new DataTexture(values, width, height, format, FloatType);
  texture.needsUpdate = true;
  return texture;
}
