const memories: Map<string, unknown>[] = [];

/** Keeps a look-up's answers until `forget`: an analysis asks about the same names and units many times. */
export function remembered<Answer>(lookUp: (text: string) => Answer): (text: string) => Answer {
  const memory = new Map<string, Answer>();
  memories.push(memory);
  return (text) => {
    if (!memory.has(text)) memory.set(text, lookUp(text));
    return memory.get(text) as Answer;
  };
}

/** No report's words outlive its analysis. */
export function forget() {
  for (const memory of memories) memory.clear();
}
