/**
 * Runs in the page. It records every later WebGL context in `window.glContexts`: its live
 * objects, its frame count, the last frame's draw calls and triangles, and the methods that were called.
 */
export function installGlProbe() {
  const { prototype } = WebGL2RenderingContext;
  const records = new Map();
  window.glContexts = [];

  function getRecord(context) {
    if (!records.has(context)) {
      const record = { context, methodNames: new Set(), liveObjects: new Set(), frameCount: 0 };
      records.set(context, record);
      window.glContexts.push(record);
    }
    return records.get(context);
  }

  function recordCall(record, name, args, result) {
    record.methodNames.add(name);
    if (/^create(Buffer|Texture|Program|VertexArray)$/.test(name)) record.liveObjects.add(result);
    if (name.startsWith('delete')) record.liveObjects.delete(args[0]);
    if (name === 'clear') {
      Object.assign(record, { frameCount: record.frameCount + 1, drawCallCount: 0, triangleCount: 0 });
    }
    if (/^draw(Arrays|Elements)/.test(name)) {
      const vertexCount = name.startsWith('drawArrays') ? args[2] : args[1];
      record.drawCallCount++;
      record.triangleCount += (vertexCount / 3) * (name.endsWith('Instanced') ? args.at(-1) : 1);
    }
  }

  for (const [name, { value: method }] of Object.entries(Object.getOwnPropertyDescriptors(prototype))) {
    if (typeof method !== 'function' || name === 'constructor') continue;
    prototype[name] = function callAndRecord(...args) {
      const result = method.apply(this, args);
      recordCall(getRecord(this), name, args, result);
      return result;
    };
  }
}

/** Runs in the page, on the newest context. */
export async function loseAndRestoreGlContext() {
  const record = window.glContexts.at(-1);
  const extension = record.context.getExtension('WEBGL_lose_context');
  const waitForEvent = (type) =>
    new Promise((resolve) => record.context.canvas.addEventListener(type, () => setTimeout(resolve)));
  extension.loseContext();
  await waitForEvent('webglcontextlost');
  record.frameCount = 0;
  extension.restoreContext();
  await waitForEvent('webglcontextrestored');
}

/** Waits until the newest context has drawn and then rested for several display frames. Returns its figures. */
export async function waitForGlIdle(page) {
  await page.waitForFunction(() => window.glContexts.at(-1)?.frameCount > 0);
  return page.evaluate(async () => {
    for (let idleCount = 0; idleCount < 5;) {
      const { frameCount } = window.glContexts.at(-1);
      await new Promise(requestAnimationFrame);
      idleCount = frameCount > 0 && window.glContexts.at(-1).frameCount === frameCount ? idleCount + 1 : 0;
    }
    const { methodNames, liveObjects, context, ...counts } = window.glContexts.at(-1);
    return { ...counts, methodNames: [...methodNames], liveObjectCount: liveObjects.size };
  });
}
