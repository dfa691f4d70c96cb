import { Component, createElement } from 'react';

// Android's text field, after React Native's source. In each frame MountItemDispatcher runs the commands that wait,
// such as focus, and only then mounts views and applies props. Frame callbacks in JavaScript come after both.

let commands: (() => void)[] = [];
let mounts: (() => void)[] = [];
const callbacks = new Map<number, () => void>();
let lastCallback = 0;
/** The field that JavaScript believes to have the cursor, as TextInputState keeps it. */
let believed: AndroidInput | null = null;

export const android = {
  cursor: null as AndroidInput | null,
  keyboardUp: false,
  requestFrame: (job) => (callbacks.set(++lastCallback, job), lastCallback),
  cancelFrame: (id) => void callbacks.delete(id),
  dismissKeyboard: () => believed?.blur(),
  frame() {
    const due = [...commands, ...mounts];
    const waiting = [...callbacks];
    [commands, mounts] = [[], []];
    due.forEach((job) => job());
    for (const [id, job] of waiting) if (callbacks.delete(id)) job();
  },
};

function moveCursor(to: AndroidInput | null) {
  const from = android.cursor;
  android.cursor = to;
  if (from === to) return;
  from?.props.onBlur?.({});
  to?.props.onFocus?.({});
}

function focus(field: AndroidInput) {
  if (believed === field) return;
  believed = field;
  commands.push(() => {
    if (!field.applied) return;
    moveCursor(field);
    if (field.applied.showSoftInputOnFocus !== false) android.keyboardUp = true;
  });
}

export default class AndroidInput extends Component<any> {
  static State = { currentlyFocusedInput: () => believed };
  /** The props that the native view has. There is no view before the first frame. */
  applied: any = null;

  focus = () => focus(this);

  blur() {
    if (believed !== this) return;
    believed = null;
    commands.push(() => {
      moveCursor(null);
      android.keyboardUp = false;
    });
  }

  componentDidMount() {
    this.componentDidUpdate();
  }

  componentDidUpdate() {
    const { props } = this;
    mounts.push(() => (this.applied = props));
  }

  componentWillUnmount() {
    this.blur();
  }

  render() {
    return createElement('TextInput', this.props);
  }
}
