import { updateUser } from "../services/accounts";
import { deleteAccount, deleteData } from "../services/deletion";
import { logInWithGoogle } from "../services/google";
import { logIn, register } from "../services/passwords";
import { closeSession } from "../services/sessions";
import type { Routes } from "./types";

export const accountRoutes = {
  register: ({ context, body }) => register(context, body),
  login: ({ context, body }) => logIn(context, body),
  googleLogin: ({ context, body }) => logInWithGoogle(context, body.idToken, body.timeZone),
  logout: ({ context, token }) => closeSession(context, token),
  getMe: async ({ user }) => user,
  updateMe: ({ context, user, body }) => updateUser(context, user, body),
  deleteData: ({ context, user }) => deleteData(context, user),
  deleteAccount: ({ context, user }) => deleteAccount(context, user),
} satisfies Partial<Routes>;
