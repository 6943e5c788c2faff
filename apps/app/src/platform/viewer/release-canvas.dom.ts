/** A detached canvas would keep its pixels until the next full garbage collection. */
export function releaseCanvas(canvas: HTMLCanvasElement | null | undefined): void {
  if (canvas) canvas.width = 0;
}
