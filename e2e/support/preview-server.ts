import { request as sendRequest, type Server } from 'node:http';

import express from 'express';

import { PREVIEW_DIRECTORY } from './preview-build';

/** Serves the exported preview and proxies every other request to the API. */
export function startPreviewServer(port: number, apiPort: number): Server {
  return express()
    .use(express.static(PREVIEW_DIRECTORY))
    .use((request, response) => {
      const { method, url, headers } = request;
      const apiRequest = sendRequest(
        { host: '127.0.0.1', port: apiPort, method, path: url, headers, agent: false },
        (apiResponse) => {
          response.writeHead(apiResponse.statusCode ?? 502, apiResponse.headers);
          apiResponse.pipe(response);
        },
      );
      apiRequest.on('error', () => response.destroy());
      request.pipe(apiRequest);
    })
    .listen(port, '127.0.0.1');
}
