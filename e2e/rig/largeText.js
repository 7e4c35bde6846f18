// A phone's large system text, which react-native-web does not have.

/** Runs in the page. As on a phone, each Text's own props may limit its growth. */
function growText(scale) {
  function growthOf(element) {
    const key = Object.keys(element).find((name) => /^__reactFiber/.test(name));
    let growth = scale;
    let fiber = element[key].return;
    for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
      const props = fiber.memoizedProps ?? {};
      if (props.allowFontScaling === false) return 1;
      growth = Math.min(growth, props.maxFontSizeMultiplier || scale);
    }
    return growth;
  }

  function growAll() {
    const texts = [...document.querySelectorAll("[dir=auto]")];
    texts.forEach((text) => text.removeAttribute("data-grown"));
    const sizes = texts.map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      return { "--font-size": fontSize, "--line-height": lineHeight };
    });
    texts.forEach((text, at) => {
      for (const [name, size] of Object.entries(sizes[at]))
        text.style.setProperty(
          name,
          size.replace(/[\d.]+/, (pixels) => pixels * growthOf(text)),
        );
      text.setAttribute("data-grown", "");
    });
  }

  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`[data-grown] {
    font-size: var(--font-size) !important;
    line-height: var(--line-height) !important;
  }`);
  document.adoptedStyleSheets.push(sheet);
  new MutationObserver(growAll).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ["class"],
  });
}

/** Restarts the app with the system's text at `scale` times its size. */
async function setTextScale(page, scale) {
  await page.addInitScript(growText, scale);
  await page.route("**/_expo/**/*.js", async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(
      /fontScale:1\b/g,
      `fontScale:${scale}`,
    );
    await route.fulfill({ response, body });
  });
  await page.reload();
}

/** What is wrong with the words in view: cut off, broken in two, or lying on other words. */
const textFaults = (page) =>
  page.evaluate(() => {
    const SLACK = 1;
    const scrolls = (element) =>
      /auto|scroll/.test(getComputedStyle(element).overflowY);
    const clips = (element) =>
      getComputedStyle(element).overflow !== "visible" ||
      element.matches("button, [role=switch], [role=radio]");
    const ancestorsOf = (element) =>
      element ? [element, ...ancestorsOf(element.parentElement)] : [];

    // A line's box is taller than its letters.
    const inkOf = ({ left, right, top, bottom, height }) => ({
      left,
      right,
      top: top + height / 5,
      bottom: bottom - height / 5,
    });

    function wordsIn(node) {
      const holders = ancestorsOf(node.parentElement);
      return [...node.data.matchAll(/[^\s/-]+/g)].map((match) => {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return {
          word: match[0],
          holders,
          lines: new Set([...range.getClientRects()].map(({ y }) => y)).size,
          box: inkOf(range.getBoundingClientRect()),
        };
      });
    }

    function isCut({ box, holders }) {
      const scroller = holders.findIndex(scrolls);
      return holders.some((holder, at) => {
        const { left, right, top, bottom } = holder.getBoundingClientRect();
        const sideways = Math.max(left - box.left, box.right - right);
        const endways = Math.max(top - box.top, box.bottom - bottom);
        const canScrollTo = scroller >= 0 && at >= scroller;
        return (
          clips(holder) && Math.max(sideways, canScrollTo ? 0 : endways) > SLACK
        );
      });
    }

    const collide = ({ box: a, holders }, { box: b, holders: others }) =>
      holders.find(scrolls) === others.find(scrolls) &&
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;

    const front = document.querySelector("[aria-modal]") ?? document;
    const words = [...front.querySelectorAll("div[dir=auto], div[dir] > span")]
      .filter((text) => text.checkVisibility({ opacityProperty: true }))
      .flatMap((text) => [...text.childNodes])
      .filter((node) => node instanceof Text)
      .flatMap(wordsIn);
    return words.flatMap((each, at) =>
      [
        isCut(each) && `“${each.word}” is cut off`,
        each.lines > 1 && `“${each.word}” is broken in two`,
        ...words
          .slice(0, each.lines > 1 ? 0 : at)
          .filter((other) => other.lines === 1 && collide(each, other))
          .map((other) => `“${each.word}” lies on “${other.word}”`),
      ].filter(Boolean),
    );
  });

module.exports = { setTextScale, textFaults };
