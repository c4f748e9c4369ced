import { createPressDispatcher } from './pressDispatcher';

const TARGET = { billId: 'bill-1' };

describe('createPressDispatcher', () => {
  it('reports each delivery to a subscribed listener', () => {
    const dispatcher = createPressDispatcher();
    const listener = jest.fn();
    dispatcher.subscribe(listener);

    dispatcher.dispatchPress('delivery-1', TARGET);
    dispatcher.dispatchPress('delivery-2', { billId: null });

    expect(listener.mock.calls).toEqual([[TARGET], [{ billId: null }]]);
  });

  it('ignores a repeated deliveryId', () => {
    const dispatcher = createPressDispatcher();
    const listener = jest.fn();
    dispatcher.subscribe(listener);

    dispatcher.dispatchPress('delivery-1', TARGET);
    dispatcher.dispatchPress('delivery-1', TARGET);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('buffers a press until a listener subscribes', () => {
    const dispatcher = createPressDispatcher();
    const listener = jest.fn();
    dispatcher.dispatchPress('delivery-1', TARGET);

    dispatcher.subscribe(listener);

    expect(listener).toHaveBeenCalledWith(TARGET);
  });

  it('does not report a buffered press to a second listener', () => {
    const dispatcher = createPressDispatcher();
    const secondListener = jest.fn();
    dispatcher.dispatchPress('delivery-1', TARGET);
    dispatcher.subscribe(jest.fn());

    dispatcher.subscribe(secondListener);

    expect(secondListener).not.toHaveBeenCalled();
  });

  it('does not report to an unsubscribed listener', () => {
    const dispatcher = createPressDispatcher();
    const listener = jest.fn();
    const unsubscribe = dispatcher.subscribe(listener);

    unsubscribe();
    dispatcher.dispatchPress('delivery-1', TARGET);

    expect(listener).not.toHaveBeenCalled();
  });
});
