import { expose, transfer } from "comlink";
import { warpTile } from "../../utils/image/warpTile";

expose({
  warp(picture, tile) {
    const drawn = warpTile(picture, tile);
    return transfer(drawn, [drawn.data.buffer]);
  },
});
