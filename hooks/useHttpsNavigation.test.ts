import { act, renderHook } from '@testing-library/react-native';

import { useHttpsNavigation } from './useHttpsNavigation';

function renderNavigation(url = 'https://doi.example/1') {
  const listeners = { onUrlChange: jest.fn(), onFailure: jest.fn() };
  const { result } = renderHook(() => useHttpsNavigation({ url, ...listeners }));

  function requestLoad(requestUrl: string, isTopFrame?: boolean) {
    let isAllowed;
    act(() => {
      isAllowed = result.current.handleLoadRequest({ url: requestUrl, isTopFrame });
    });
    return isAllowed;
  }

  return { result, requestLoad, ...listeners };
}

it('rejects a first address that is not https', () => {
  expect(() => renderNavigation('http://doi.example/1')).toThrow(
    'url must start with https://, got http://doi.example/1',
  );
});

it.each([
  ['https://publisher.example/', true],
  ['http://publisher.example/', false],
  ['leeward://sos', false],
  ['mailto:editor@publisher.example', false],
])('answers a request for %s with %s', (url, expectedAnswer) => {
  expect(renderNavigation().requestLoad(url)).toBe(expectedAnswer);
});

it('follows an http redirect over https', () => {
  const { result, requestLoad } = renderNavigation();

  requestLoad('http://publisher.example/paper');

  expect(result.current.requestedUrl).toBe('https://publisher.example/paper');
});

it('reports a page that redirects back to http as insecure', () => {
  const { requestLoad, onFailure } = renderNavigation();

  requestLoad('http://doi.example/1');

  expect(onFailure).toHaveBeenCalledWith('insecure');
});

it('stays on the page when a frame requests an http address', () => {
  const { result, requestLoad } = renderNavigation();

  requestLoad('http://ads.example/', false);

  expect(result.current.requestedUrl).toBe('https://doi.example/1');
});

it('reports the address of an https navigation', () => {
  const { result, onUrlChange } = renderNavigation();

  act(() => result.current.handleNavigation({ url: 'https://publisher.example/paper' }));

  expect(onUrlChange).toHaveBeenCalledWith('https://publisher.example/paper');
});

it('replaces an http load that started unchecked', () => {
  const { result } = renderNavigation();

  act(() => result.current.handleNavigation({ url: 'http://publisher.example/paper' }));

  expect(result.current.requestedUrl).toBe('https://publisher.example/paper');
});
