import { attribute, type Network, type Node } from "./onnx-file";

/**
 * PaddleOCR's exports follow most convolutions with eight element-wise steps, which keep the runtime from its blocked
 * memory layout and take more time than the convolutions do. These rewrites give the same numbers from fewer steps.
 */
export function simplify(network: Network) {
  for (const node of network.nodes.filter(({ op }) => op === "Conv")) {
    const scaling = scalingAfter(network, node);
    if (scaling) {
      rescale(
        network,
        node,
        (weight) => weight * scaling.factor,
        (bias) => bias * scaling.factor + scaling.shift,
      );
      network.replace([node, ...scaling.nodes], [{ ...node, outputs: scaling.nodes[1].outputs }]);
    }
  }
  for (const node of network.nodes.filter(({ op }) => op === "Conv")) shortenHardSwish(network, node);
}

function soleReader(network: Network, node: Node | undefined, op: string) {
  const readers = node ? network.readersOf(node) : [];
  return readers.length === 1 && readers[0]!.op === op ? readers[0] : undefined;
}

const scalarOf = (network: Network, node: Node | undefined) =>
  node?.inputs.map((name) => network.weights(name)?.values).find((values) => values?.length === 1)?.[0];

/** The `x * factor + shift` that follows a node. */
function scalingAfter(network: Network, node: Node) {
  const times = soleReader(network, node, "Mul");
  const plus = soleReader(network, times, "Add");
  const [factor, shift] = [scalarOf(network, times), scalarOf(network, plus)];
  return factor === undefined || shift === undefined ? undefined : { factor, shift, nodes: [times!, plus!] as const };
}

function rescale(
  network: Network,
  conv: Node,
  newWeight: (weight: number) => number,
  newBias: (bias: number, weights: Float32Array) => number,
) {
  const { dims, values } = network.weights(conv.inputs[1])!;
  const perChannel = values.length / dims[0]!;
  const biases = (network.weights(conv.inputs[2])?.values ?? new Float32Array(dims[0]!)).map((bias, channel) =>
    newBias(bias, values.subarray(channel * perChannel, (channel + 1) * perChannel)),
  );
  conv.inputs = [
    conv.inputs[0]!,
    network.addWeights(dims, values.map(newWeight)),
    network.addWeights([biases.length], biases),
  ];
}

const isPointwise = (network: Network, { op, inputs }: Node) =>
  op === "Conv" &&
  network
    .weights(inputs[1])!
    .dims.slice(2)
    .every((side) => side === 1);

/** Rewrites `x * clip(x + 3, 0, 6) / 6 * factor + shift`. */
function shortenHardSwish(network: Network, conv: Node) {
  const plus = network.readersOf(conv).find((node) => node.op === "Add" && scalarOf(network, node) === 3);
  const clip = soleReader(network, plus, "Clip");
  const times = soleReader(network, clip, "Mul");
  const divide = soleReader(network, times, "Div");
  const scaling = divide && scalingAfter(network, divide);
  if (!plus || !clip || !times || !scaling) return;

  const {
    factor,
    shift,
    nodes: [, last],
  } = scaling;
  const gate = {
    op: "HardSigmoid",
    inputs: conv.outputs,
    outputs: clip.outputs,
    attributes: [attribute("alpha", "f", 1 / 6)],
  };
  const old = [plus, clip, times, divide, ...scaling.nodes];
  const readers = network.readersOf(last);
  // A convolution that pads its input cannot take the shift in, since the padding would be shifted too.
  if (readers.every((reader) => isPointwise(network, reader))) {
    for (const reader of readers) {
      rescale(
        network,
        reader,
        (weight) => weight * factor,
        (bias, weights) => weights.reduce((total, weight) => total + weight * shift, bias),
      );
    }
    network.replace(old, [gate, { ...times, outputs: last.outputs }]);
  } else {
    const channels = network.weights(conv.inputs[1])!.dims[0]!;
    const filled = (value: number) => new Float32Array(channels).fill(value);
    const inputs = [
      times.outputs[0]!,
      network.addWeights([channels, 1, 1, 1], filled(factor)),
      network.addWeights([channels], filled(shift)),
    ];
    network.replace(old, [
      gate,
      times,
      { op: "Conv", inputs, outputs: last.outputs, attributes: [attribute("group", "i", channels)] },
    ]);
  }
}

/** Keeps only these classes of the recogniser's last layer. */
export function keepClasses(network: Network, classes: number[]) {
  const product = network.nodes.findLast(({ op }) => op === "MatMul")!;
  for (const node of [product, soleReader(network, product, "Add")!]) {
    const { dims, values } = network.weights(node.inputs[1])!;
    const all = dims.at(-1)!;
    const kept = Float32Array.from(
      { length: (values.length / all) * classes.length },
      (_, index) => values[Math.floor(index / classes.length) * all + classes[index % classes.length]!]!,
    );
    node.inputs[1] = network.addWeights(dims.with(-1, classes.length), kept);
  }
}

/** Lets the recogniser read strips of any height in place of 48 pixels, by averaging over however many rows there are. */
export function freeStripHeight(network: Network) {
  const pool = network.nodes.find(({ op }) => op === "AveragePool")!;
  const mean = {
    op: "ReduceMean",
    inputs: pool.inputs,
    outputs: ["row"],
    attributes: [attribute("axes", "ints", [2])],
  };
  const attributes = ["kernel_shape", "strides"].map((name) => attribute(name, "ints", [1, 2]));
  network.replace([pool], [mean, { ...pool, inputs: mean.outputs, attributes }]);
}
