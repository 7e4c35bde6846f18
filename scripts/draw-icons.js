// Draws the icons and the splash mark: an old frame settling onto today's.
const path = require("node:path");
const sharp = require("sharp");

const mark = (size, ground) => `
<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-512 -512 1024 1024">
  <rect x="-512" y="-512" width="1024" height="1024" fill="${ground}"/>
  <g transform="scale(${size})" fill="none" stroke-width="34" stroke-linejoin="round" stroke-linecap="round">
    <rect x="-320" y="-240" width="640" height="480" rx="70" stroke="#fff" opacity=".55" transform="rotate(-13)"/>
    <rect x="-320" y="-240" width="640" height="480" rx="70" stroke="#ffaa00" fill="#000" fill-opacity=".6"/>
    <path d="M-210 140V20l80-70 80 70v120M-50 60H60V-50l55-100 55 100v190M-230 140h460" stroke="#ffaa00"/>
  </g>
</svg>`;

const asset = (name) => path.join(__dirname, "../assets", name);
sharp(Buffer.from(mark(1, "#000")))
  .removeAlpha()
  .toFile(asset("icon.png"));
sharp(Buffer.from(mark(0.7, "none"))).toFile(asset("mark.png"));

const webIcon = (name, side, size = 1) =>
  sharp(Buffer.from(mark(size, "#000")))
    .resize(side)
    .removeAlpha()
    .toFile(path.join(__dirname, "../public/icons", name));
webIcon("icon-192.png", 192);
webIcon("icon-512.png", 512);
webIcon("apple-touch-icon.png", 180);
// A launcher may cut away all but a circle of 80% of the side.
webIcon("maskable-512.png", 512, 0.85);
