// An in-memory Fabric tree. It has no layout.
import { createStub } from './stub.mjs';

// Worklets passes an object that claims every key by reference, as it does a JSI host object.
function createNode(fields) {
  return new Proxy(fields, { has: () => true });
}

function cloneNode({ tag, type, instanceHandle, props }, children, changedProps) {
  return createNode({ tag, type, instanceHandle, children, props: { ...props, ...changedProps } });
}

function flattenNodes(nodes) {
  return nodes.flatMap((node) => [node, ...flattenNodes(node.children)]);
}

/** The accessible name of `node`. */
export function getLabel(node) {
  const textNodes = flattenNodes([node]).filter(({ type }) => type === 'RCTRawText');
  return node.props.accessibilityLabel ?? textNodes.map(({ props }) => props.text).join(' ');
}

export function createFabric() {
  let rootNodes = [];
  let handleEvent;

  return {
    listNodes: () => flattenNodes(rootNodes),
    dispatchEvent: (node, type, event) => handleEvent(node.instanceHandle, type, event),
    uiManager: createStub({
      createNode: (tag, type, _rootTag, props, instanceHandle) =>
        createNode({ tag, type, instanceHandle, children: [], props: props ?? {} }),
      cloneNodeWithNewChildren: (node) => cloneNode(node, []),
      cloneNodeWithNewProps: (node, props) => cloneNode(node, [...node.children], props),
      cloneNodeWithNewChildrenAndProps: (node, props) => cloneNode(node, [], props),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (childSet, child) => childSet.push(child),
      completeRoot: (_rootTag, childSet) => (rootNodes = childSet),
      registerEventHandler: (handler) => (handleEvent = handler),
      unstable_DefaultEventPriority: 0,
      unstable_DiscreteEventPriority: 1,
      unstable_ContinuousEventPriority: 2,
      unstable_IdleEventPriority: 3,
      unstable_getCurrentEventPriority: () => 0,
    }),
  };
}
