/** The aim line, a weave's toe lines and the pace marker, drawn onto the face in display colours. */
export const GUIDES_GLSL = /* glsl */ `
  uniform float startDistanceMm;
  uniform float endDistanceMm;
  uniform float aimAcrossMm;
  uniform float weaveHalfWidthMm;
  uniform vec2 paceMarker; // Distance, and 1 when shown
  uniform float pointMm; // The size of one layout point
  uniform float aimHeightMm;
  uniform float aimOpacity;
  uniform vec3 aimColor;
  uniform vec3 paceColor;

  float getStrokeCoverage(float offsetMm, float widthMm, float pixelMm) {
    return fadeOut(0.5 * (widthMm - pixelMm), 0.5 * (widthMm + pixelMm), abs(offsetMm));
  }

  float getAimCoverage(vec2 point, float widthMm, float pixelMm) {
    float offsetMm = point.y - aimAcrossMm;
    float beyondEndsMm = max(startDistanceMm - point.x, point.x - endDistanceMm);
    float dashes = getStrokeCoverage(mod(point.x - startDistanceMm, 4.0) - 2.0, 2.4, pixelMm);
    float centerLine = getStrokeCoverage(offsetMm, widthMm, pixelMm) * dashes;
    float toeLines = weaveHalfWidthMm > 0.0
      ? getStrokeCoverage(abs(offsetMm) - weaveHalfWidthMm, widthMm, pixelMm) : 0.0;
    float endBars = getStrokeCoverage(beyondEndsMm, widthMm, pixelMm)
      * getStrokeCoverage(offsetMm, 2.0 * weaveHalfWidthMm + 8.0, pixelMm);
    return max(step(beyondEndsMm, 0.0) * max(centerLine, toeLines), endBars);
  }

  // Two arrowheads that point at the joint from outside the puddle. Returns the distance inside them.
  float getPaceMarkerDepthMm(vec3 position) {
    // Sliding each point along the line of sight to the puddle's height keeps sloping plates from skewing them.
    vec3 toEye = transpose(normalMatrix)[2];
    vec2 point = position.xy - (position.z - aimHeightMm - 0.5 * puddleHalfWidthMm) * toEye.xy / toEye.z;
    float fromApexMm = abs(point.y - aimAcrossMm) - min(puddleHalfWidthMm + 2.0, 30.0 * columnSpacingMm);
    return min(0.55 * fromApexMm - 0.83 * abs(point.x - paceMarker.x), 14.0 * pointMm - fromApexMm);
  }

  vec3 drawGuides(vec3 color, vec3 position, bool isWelded, float pixelMm) {
    if (!isWelded) {
      // A dark border keeps the lines readable on an earlier pass's bright ripples.
      color *= 1.0 - 0.6 * aimOpacity * (1.0 - lensLevel) * getAimCoverage(position.xy, 4.0 * pointMm, pixelMm);
      float coverage = getAimCoverage(position.xy, 1.8 * pointMm, pixelMm);
      color = mix(color, aimColor, coverage * aimOpacity * mix(1.0, 0.5, lensLevel));
    }
    float depthMm = getPaceMarkerDepthMm(position);
    color *= 1.0 - 0.7 * paceMarker.y * smoothstep(-2.5 * pointMm, -pointMm, depthMm);
    return mix(color, paceColor, paceMarker.y * smoothstep(-0.5 * pixelMm, 0.5 * pixelMm, depthMm));
  }
`;
