// The page that a link shows where the app is not installed. A summary holds only enumerated values and
// numbers, so no text from an uploaded file reaches the HTML.

import { formatCouponSize, formatJointTitle } from '../../src/common/couponLabels.js';
import { SHORT_DISCLAIMER } from '../../src/common/disclaimer.js';
import { JOINT_ICON_PATHS, JOINT_ICON_SIZE } from '../../src/common/jointIconPaths.js';
import { createAppLink } from '../../src/common/sharing/shareLink.js';
import { colors, GRADE_TONES } from '../../src/common/theme/theme.js';
import { JUDGES } from '../../src/common/welding/options.js';
import { PAGE_STYLES } from './pageStyles.js';

function renderPage(title, bodyHtml) {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="theme-color" content="${colors.background}">
<meta property="og:title" content="${title}">
<meta property="og:site_name" content="Hoodtime">
<meta property="og:description" content="${SHORT_DISCLAIMER}">
<title>${title} · Hoodtime</title>
<style>${PAGE_STYLES}</style>
<main>
  <div class="brand">HOOD<span>TIME</span></div>
  ${bodyHtml}
  <p class="footnote">${SHORT_DISCLAIMER}</p>
</main>
</html>`;
}

function renderJointPicture(joint) {
  const { plates, bead } = JOINT_ICON_PATHS[joint];
  return `<svg aria-hidden="true" viewBox="0 0 ${JOINT_ICON_SIZE.width} ${JOINT_ICON_SIZE.height}">
    <path d="${plates}" fill="${colors.steel}"/><path d="${bead}" fill="${colors.accent}"/></svg>`;
}

function renderStoreLink(label, url) {
  return url ? `<a href="${new URL(url).href}">${label}</a>` : '';
}

export function renderCouponPage(shareId, summary, config) {
  const { joint, judge, grade, passed, isSpeedEstimated } = summary;
  return renderPage(
    `${formatJointTitle(summary)}, practice grade ${grade}`,
    `<section class="card">
      <p class="label">A practice weld, sent to you</p>
      ${renderJointPicture(joint)}
      <div class="result">
        <div>
          <h1>${formatJointTitle(summary)}</h1>
          <p>${formatCouponSize(summary, 'in')}${isSpeedEstimated ? ' · Speed estimated' : ''}</p>
          <p>${passed ? 'Passed' : 'Failed'} · ${JUDGES[judge].label}</p>
        </div>
        <div class="grade" role="img" aria-label="Grade ${grade}" style="color: ${colors[GRADE_TONES[grade]]}">${grade}</div>
      </div>
    </section>
    <a class="button" href="${createAppLink(shareId)}">Open in Hoodtime</a>
    <nav>
      ${renderStoreLink('App Store', config.APP_STORE_URL)}
      ${renderStoreLink('Google Play', config.PLAY_STORE_URL)}
      <a href="/coupons/${shareId}">Download the coupon file</a>
    </nav>`,
  );
}

export function renderErrorPage(statusCode) {
  const [title, advice] =
    statusCode === 404
      ? ['No coupon at this link', 'Part of the link may be missing. Ask the welder to send it again.']
      : ['This coupon can’t be shown right now', 'Keep the link and try again in a minute.'];
  return renderPage(title, `<section class="card"><h1>${title}</h1><p>${advice}</p></section>`);
}
