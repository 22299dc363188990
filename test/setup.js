// Replaces the libraries whose native modules the components load directly. The project's own
// modules are never mocked: tests pass fakes in through `Services`.

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The library's mock emits no events, and the app depends on these two.
jest.mock('@lodev09/react-native-true-sheet', () => {
  const libraryMock = jest.requireActual('@lodev09/react-native-true-sheet/mock');
  class TrueSheet extends libraryMock.TrueSheet {
    dismiss = async () => this.props.onDidDismiss?.();

    componentDidMount() {
      this.props.onDidPresent?.();
    }
  }
  return { ...libraryMock, TrueSheet };
});

// React reports each commit to this hook, provided that it exists before the renderer loads.
// `recordRenders` listens to it.
global.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot() {},
};
