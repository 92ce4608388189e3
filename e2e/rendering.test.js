import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { isLibraryWarning } from '../scripts/lib/libraryWarnings.js';
import { installGlProbe, loseAndRestoreGlContext, waitForGlIdle } from './support/glProbe.js';
import { dragFromCenter, openHome, pressControl } from './support/phone.js';
import { openWeld, weldPass } from './support/welding.js';

const EXPO_GL_SOURCE_URL = new URL('../node_modules/expo-gl/common/', import.meta.url);

/** expo-gl declares the methods that it lacks with UNIMPL_NATIVE_METHOD. */
function listNativeGlMethods() {
  return readdirSync(EXPO_GL_SOURCE_URL)
    .filter((fileName) => fileName.endsWith('.cpp'))
    .map((fileName) => readFileSync(new URL(fileName, EXPO_GL_SOURCE_URL), 'utf8'))
    .flatMap((source) => [...source.matchAll(/^(?:SIMPLE_)?NATIVE_METHOD\(\s*(\w+)/gm)])
    .map((match) => match[1]);
}

async function openProbedHome(testContext) {
  const phone = await openHome(testContext);
  await phone.page.evaluate(installGlProbe);
  return phone;
}

async function captureViewer(page) {
  await page.waitForFunction(() => {
    const { context, frameCount } = window.glContexts.at(-1) ?? {};
    return (
      frameCount > 0 &&
      !context.isContextLost() &&
      context.canvas.matches('#root [data-testid="coupon-viewer"] *')
    );
  });
  await waitForGlIdle(page);
  return page.screenshot({
    clip: { ...(await page.getByTestId('coupon-viewer').boundingBox()), height: 200 },
  });
}

test('the weld scene', async (testContext) => {
  const { page, consoleProblems } = await openProbedHome(testContext);
  await openWeld(page);
  await weldPass(page, { welder: 'long_stickout', pauseAtIn: 1.5 });
  const frame = await waitForGlIdle(page);
  testContext.diagnostic(`${frame.drawCallCount} draw calls, ${frame.triangleCount} triangles`);

  await testContext.test('stays under 50 draw calls and 100,000 triangles', () => {
    assert.ok(frame.drawCallCount > 0 && frame.drawCallCount < 50);
    assert.ok(frame.triangleCount < 100_000);
  });

  await testContext.test('calls only GL methods that expo-gl implements on a phone', () => {
    const nativeMethodNames = listNativeGlMethods();
    assert.deepEqual(
      frame.methodNames.filter((name) => !nativeMethodNames.includes(name)),
      [],
    );
  });

  await testContext.test('compiles its shaders without a warning', () => {
    assert.deepEqual(
      consoleProblems.filter((text) => !isLibraryWarning(text)),
      [],
    );
  });

  await testContext.test(
    'deletes its buffers and programs, and releases its context, on leaving',
    async () => {
      await pressControl(page, 'Close');
      await pressControl(page, 'Discard weld');
      await page.waitForFunction(() =>
        window.glContexts.every(
          ({ context, liveObjects }) =>
            // three keeps a few 1 x 1 placeholder textures for as long as the context lives.
            context.isContextLost() && [...liveObjects].every((object) => object instanceof WebGLTexture),
        ),
      );
      testContext.diagnostic(
        `GL objects: ${frame.liveObjectCount}, then ${(await waitForGlIdle(page)).liveObjectCount}`,
      );
    },
  );
});

test('the coupon viewer', async (testContext) => {
  const { page } = await openProbedHome(testContext);
  await page.evaluate(() => window.hoodtime.scenarios['coupon-detail-whole'].run(window.hoodtime));

  const initialPicture = await captureViewer(page);

  await testContext.test('turns under a drag', async () => {
    await dragFromCenter(page.getByTestId('coupon-viewer'), { rightPx: 100, downPx: 40 });
    assert.ok(!initialPicture.equals(await captureViewer(page)));
  });

  await testContext.test('returns to its first view on Reset view', async () => {
    await pressControl(page, 'Reset view');
    assert.ok(initialPicture.equals(await captureViewer(page)));
  });

  await testContext.test('draws the same picture after another screen has covered it', async () => {
    await pressControl(page, 'Run log');
    await page.getByTestId('coupon-viewer').waitFor({ state: 'hidden' });
    await pressControl(page, 'Back');
    await page.getByTestId('coupon-viewer').hover();
    assert.ok(initialPicture.equals(await captureViewer(page)));
  });

  await testContext.test('draws the same picture after its GL context is lost and restored', async () => {
    await page.evaluate(loseAndRestoreGlContext);
    assert.ok(initialPicture.equals(await captureViewer(page)));
  });
});
