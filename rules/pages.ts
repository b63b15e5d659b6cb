/** An address, with its query, that is not a page of the app: a call of the API, or a file. */
export const NOT_A_PAGE = /^\/(health|auth|sync|me|accounts)(\/|\?|$)|^[^?]*\.\w+(\?|$)/;
