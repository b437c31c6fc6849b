import { z } from 'zod';

/** An id that is unique within one idea. */
export const localIdSchema = z.string().regex(/^[\w-]{1,64}$/);

/** The name of a file in an idea's directory. It cannot point outside that directory. */
export const fileNameSchema = z.string().regex(/^[\w-][\w.-]{0,127}$/);

export const dateTimeSchema = z.iso.datetime();

export const secondsSchema = z.number().nonnegative();
