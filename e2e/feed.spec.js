const { CASES, expectContract, sceneOf } = require("../test/feedContract");
const { LANDSCAPE, PORTRAIT } = require("./rig/phone");
const { test, expect } = require("./rig/test");

/** Runs in the page, where the feed's ref is among the props of the video's owner. */
async function grabGrey(video, [maxSide, { isCancelled }]) {
  const fiberKey = Object.keys(video).find((key) => key.includes("Fiber"));
  const feed = video[fiberKey].return.memoizedProps.ref.current;
  const signal = isCancelled ? AbortSignal.abort() : undefined;
  const grey = await feed.grabGrey(maxSide, { signal });
  return { ...grey, data: [...grey.data] };
}

for (const each of CASES)
  test(`grabGrey keeps its contract with ${each.name}, with VideoFrame and without`, async ({
    launchCamera,
  }) => {
    const { page } = await launchCamera({
      scene: await sceneOf(each),
      viewport: each.isLandscape ? LANDSCAPE : PORTRAIT,
    });
    const grab = (...args) => page.locator("video").evaluate(grabGrey, args);
    await expectContract(expect, each, grab);
    await page.evaluate(() => delete window.VideoFrame);
    await expectContract(expect, each, grab);
  });
