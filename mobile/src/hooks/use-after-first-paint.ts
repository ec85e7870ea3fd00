import { useEffect, useState } from "react";

/** False until the screen's first frame has been drawn, so that what is out of sight can wait. */
export function useAfterFirstPaint() {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => {
    // The first callback runs before that frame is drawn.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setPainted(true));
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPainted;
}
