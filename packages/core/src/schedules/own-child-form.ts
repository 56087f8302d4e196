import * as z from 'zod';
import { typed } from '../fields';

export const ownChildForm = z.object({ birthDate: typed.day });
