import { expose, transfer } from "comlink";
import { warpTile } from "../../utils/image/warpTile";
import { freePixels } from "./freePixels.web";

expose({
  warp(picture, tile) {
    const drawn = warpTile(picture, tile, freePixels);
    return transfer(drawn, [drawn.data.buffer]);
  },
});
