/** @import { Api } from "../../services/api/createApi" */
/** @import { User } from "../../services/api/schema" */
/** @import { Billing } from "../../services/billing" */
/** @import { Services } from "../../services/createServices" */
/** @import { LessonFiles } from "../../services/storage/lessonFiles" */
/** @import { MediaCache } from "../../services/storage/mediaCache" */
/** @import { UserStorage } from "../../services/storage/userStorage" */

/** @typedef {import("zustand").StoreApi<object>} Store */
/** @typedef {Record<string, Store>} LearnerStores The `stores` of `openLearnerStores`. */

/**
 * What `createStores` and `openLearnerStores` pass to the stores. Each store takes a subset.
 *
 * @typedef {object} StoreDependencies
 * @property {Api} api
 * @property {Billing} billing
 * @property {Services["clock"]} clock
 * @property {Services["crypto"]} crypto
 * @property {Services["files"]} files
 * @property {UserStorage} storage
 * @property {MediaCache} media
 * @property {LessonFiles} lessonFiles
 * @property {ReturnType<typeof import("./contentRetention").createContentRetention>} retention
 * @property {User} user The user at sign-in.
 * @property {Store} catalog
 * @property {Store} connection
 * @property {Store} lessons
 * @property {Store} progress
 * @property {Store} session
 * @property {(token: string) => Promise<void>} saveToken Stores a renewed session token.
 * @property {() => void} requestSync Makes background sync send the event queue.
 * @property {() => void} requestDownload Makes background sync run the download queue.
 * @property {(lessonId: string) => Promise<void>} requestMedia Queues a lesson's missing media.
 */

export {};
