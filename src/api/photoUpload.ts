import { api, type UploadPhotoApiArg, type UploadPhotoApiResponse } from './generated';

const UPLOAD_TIMEOUT_MS = 90_000;

// The generated `uploadPhoto` endpoint sends its body as JSON; the route takes multipart data.
export const photoUploadApi = api.injectEndpoints({
  endpoints: (build) => ({
    uploadPhotoFile: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
      query({ file }) {
        const body = new FormData();
        body.append('file', file, 'photo');
        return { url: '/v1/owner/shop/photos', method: 'POST', body, timeout: UPLOAD_TIMEOUT_MS };
      },
      invalidatesTags: ['shops'],
    }),
  }),
});
