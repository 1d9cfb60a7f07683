openapi: 3.0.3
info:
  title: Gangway API
  version: 1.0.0
  description: |
    Errors are `{code, message}`; clients translate `code`. Media URLs are relative to the server.
    A JSON body may be sent with `Content-Encoding: gzip`. Before and after decompression a body is at most
    16 kB, or the `x-max-body-bytes` of its operation.

    Outside this file: `GET /media/{sha256}.{extension}`, the public HTML pages under `/verify`, and
    the WebSocket `/ws`. On `/ws` the client's first message is `{"token": "..."}`; the server answers
    `{"type": "ready"}`, then sends `{"type": "entitlement" | "progress" | "certificates" | "exams"}` as a hint
    to refetch. A session gets no hint for its own sync. Close code 4401 means an invalid or revoked
    session, with `unauthorized` or `account_deleted` as the reason. Close code 1013 with the reason
    `rate_limited` means that the account has too many connections.
security:
  - session: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      security: []
      responses:
        "200": { description: The server can serve. }
        default: { $ref: "#/components/responses/Error" }
  /auth/email/start:
    post:
      operationId: startEmailSignIn
      tags: [account]
      description: "Earlier codes stay valid. Errors: 429 `rate_limited` with `retryAt`, 503 `mail_unavailable`."
      security: []
      x-max-body-bytes: 4096
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, maxLength: 320 }
                explainLang: { $ref: "#/components/schemas/ExplainLang" }
      responses:
        "204": { description: "The code was sent, in `explainLang`." }
        default: { $ref: "#/components/responses/Error" }
  /auth/email/verify:
    post:
      operationId: verifyEmailSignIn
      tags: [account]
      description: |
        Only the digits of `code` count. Errors: 401 `invalid_code` (wrong, expired or used), 401 `code_attempts_exhausted`
        (five wrong codes from this client since the newest code was sent), 429 `rate_limited` with `retryAt`.
      security: []
      x-max-body-bytes: 4096
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { type: string, maxLength: 320 }
                code: { type: string, maxLength: 32 }
      responses:
        "200": { $ref: "#/components/responses/Session" }
        default: { $ref: "#/components/responses/Error" }
  /auth/social:
    post:
      operationId: signInSocially
      tags: [account]
      description: "Errors: 401 `invalid_id_token`."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [provider, idToken]
              properties:
                provider: { type: string, enum: [google] }
                idToken: { type: string, maxLength: 8192 }
      responses:
        "200": { $ref: "#/components/responses/Session" }
        default: { $ref: "#/components/responses/Error" }
  /auth/session:
    delete:
      operationId: deleteSession
      tags: [account]
      responses:
        "204": { description: The caller's session is revoked. }
        default: { $ref: "#/components/responses/Error" }
  /me:
    get:
      operationId: getMe
      tags: [account]
      responses:
        "200": { $ref: "#/components/responses/User" }
        default: { $ref: "#/components/responses/Error" }
    patch:
      operationId: updateMe
      tags: [account]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/UserSettings" }
      responses:
        "200": { $ref: "#/components/responses/User" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteMe
      tags: [account]
      responses:
        "204": { description: "Deleted. Every token of the account now gets 401 `account_deleted`." }
        default: { $ref: "#/components/responses/Error" }
  /me/export:
    get:
      operationId: exportMe
      tags: [account]
      description: "Errors: 429 `rate_limited` with `retryAt`."
      responses:
        "200":
          description: The learner's data.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DataExport" }
        default: { $ref: "#/components/responses/Error" }
  /courses:
    get:
      operationId: listCourses
      tags: [catalog]
      parameters:
        - $ref: "#/components/parameters/StudyLangQuery"
        - name: isOutline
          in: query
          description: Halves the size by leaving the objectives and the picture of each lesson without `freeTier` empty.
          schema: { type: boolean }
        - { name: If-None-Match, in: header, schema: { type: string } }
      responses:
        "200":
          description: The published courses by `order`, the same for all learners.
          headers:
            ETag: { schema: { type: string } }
          content:
            application/json:
              schema:
                type: object
                required: [courses]
                properties:
                  courses: { type: array, items: { $ref: "#/components/schemas/Course" } }
        "304": { description: The catalog matches `If-None-Match`. }
        default: { $ref: "#/components/responses/Error" }
  /lessons/{id}:
    get:
      operationId: getLesson
      tags: [catalog]
      description: "Errors: 403 `plan_required`, 404 `not_found`."
      parameters: [$ref: "#/components/parameters/IdPath"]
      responses:
        "200":
          description: The lesson.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Lesson" }
        default: { $ref: "#/components/responses/Error" }
  /lessons/{id}/pack:
    get:
      operationId: getLessonPack
      tags: [catalog]
      description: "Errors: 403 `plan_required`, 404 `not_found`."
      parameters: [$ref: "#/components/parameters/IdPath"]
      responses:
        "200":
          description: A ZIP of `lesson.json` and `media/{sha256}.{extension}` for each URL in it.
          headers:
            X-Content-SHA256: { description: Hex digest of the ZIP., schema: { type: string } }
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Error" }
  /sync:
    post:
      operationId: syncProgress
      tags: [progress]
      x-max-body-bytes: 1048576
      description: |
        Applies each event at most once and returns what changed since `cursor`. Every event that
        is not in `rejectedEvents` is accepted.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SyncRequest" }
      responses:
        "200":
          description: The changes.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SyncResponse" }
        default: { $ref: "#/components/responses/Error" }
  /placements:
    post:
      operationId: startPlacement
      tags: [assessment]
      description: "Resumes an unfinished test. Errors: 409 `retry_not_available` with `retryAt`, 404 `test_unavailable`."
      requestBody: { $ref: "#/components/requestBodies/StudyLangBody" }
      responses:
        "200":
          description: Twenty questions, easiest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Placement" }
        default: { $ref: "#/components/responses/Error" }
  /placements/{id}/submit:
    post:
      operationId: submitPlacement
      tags: [assessment]
      description: Sets the current level, but never back to one passed by exam. A repeated submission returns the first result.
      parameters: [$ref: "#/components/parameters/IdPath"]
      requestBody: { $ref: "#/components/requestBodies/AnswersBody" }
      responses:
        "200":
          description: The result.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PlacementResult" }
        default: { $ref: "#/components/responses/Error" }
  /exams:
    get:
      operationId: listExams
      tags: [assessment]
      parameters:
        - { name: studyLang, in: query, schema: { $ref: "#/components/schemas/StudyLang" } }
      responses:
        "200":
          description: |
            One attempt of each exam (the open one, else the pass, else the newest) and the last 20 screening
            tests of each language, newest first. None has `questions` or `mistakes`; only an open one has `answers`.
          content:
            application/json:
              schema:
                type: object
                required: [attempts]
                properties:
                  attempts: { type: array, items: { $ref: "#/components/schemas/ExamAttempt" } }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: startExam
      tags: [assessment]
      description: |
        Returns the exam's open or passed attempt if there is one. Errors: 403 `lessons_incomplete` or
        `plan_required`, 409 `retry_not_available` with `retryAt`, 404 `test_unavailable`, and 429 `rate_limited`
        with `retryAt` after 10 starts of one test in an hour or 30 in 24 hours.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ExamStart" }
      responses:
        "200": { $ref: "#/components/responses/ExamAttempt" }
        default: { $ref: "#/components/responses/Error" }
  /screenings:
    post:
      operationId: startScreening
      tags: [assessment]
      description: |
        Starts or resumes a practice test of 50 questions in 30 minutes, which continues under
        `/exams/{id}` and has no retry wait. Errors: 403 `plan_required`, 404 `test_unavailable`,
        and 429 `rate_limited` as for an exam.
      requestBody: { $ref: "#/components/requestBodies/StudyLangBody" }
      responses:
        "200": { $ref: "#/components/responses/ExamAttempt" }
        default: { $ref: "#/components/responses/Error" }
  /exams/{id}:
    get:
      operationId: getExam
      tags: [assessment]
      parameters: [$ref: "#/components/parameters/IdPath"]
      responses:
        "200": { $ref: "#/components/responses/ExamAttempt" }
        default: { $ref: "#/components/responses/Error" }
    patch:
      operationId: updateExam
      tags: [assessment]
      description: |
        Saves answers and may submit. The response has `questions` only once the attempt is closed. Answers
        that arrive after that count towards `lateAnswerCount`.
      parameters: [$ref: "#/components/parameters/IdPath"]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ExamUpdate" }
      responses:
        "200": { $ref: "#/components/responses/ExamAttempt" }
        default: { $ref: "#/components/responses/Error" }
  /exams/{id}/answers/{questionIndex}:
    put:
      operationId: saveExamAnswer
      tags: [assessment]
      description: "Errors: 409 `exam_closed`."
      parameters:
        - $ref: "#/components/parameters/IdPath"
        - { name: questionIndex, in: path, required: true, schema: { type: integer, minimum: 0, maximum: 49 } }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [optionIndex]
              properties:
                optionIndex: { $ref: "#/components/schemas/OptionIndex" }
      responses:
        "204": { description: Saved. }
        default: { $ref: "#/components/responses/Error" }
  /exams/{id}/submit:
    post:
      operationId: submitExam
      tags: [assessment]
      description: |
        `-1` keeps the saved answer. After the deadline, or once the attempt is closed, `answers`
        is ignored and the result of the saved answers is returned.
      parameters: [$ref: "#/components/parameters/IdPath"]
      requestBody: { $ref: "#/components/requestBodies/AnswersBody" }
      responses:
        "200": { $ref: "#/components/responses/ExamAttempt" }
        default: { $ref: "#/components/responses/Error" }
  /certificates:
    get:
      operationId: listCertificates
      tags: [certificate]
      parameters:
        - name: includePositions
          in: query
          description: Without it, every entry has a `level`, which version 1.0.0 of the app requires.
          schema: { type: boolean }
          x-go-type-skip-optional-pointer: true
      responses:
        "200":
          description: The learner's certificates.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CertificateList" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: issueCertificate
      tags: [certificate]
      description: "Returns the existing certificate, if any. Errors: 403 `exam_not_passed`, 409 `certificate_name_required` or `certificate_revoked`."
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CertificateRequest" }
      responses:
        "200":
          description: The certificate.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Certificate" }
        default: { $ref: "#/components/responses/Error" }
  /billing/plans:
    get:
      operationId: listPlans
      tags: [billing]
      responses:
        "200":
          description: The price list.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PlanList" }
        default: { $ref: "#/components/responses/Error" }
  /billing/entitlement:
    get:
      operationId: getEntitlement
      tags: [billing]
      responses:
        "200":
          description: The learner's plan.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Entitlement" }
        default: { $ref: "#/components/responses/Error" }
  /billing/checkouts:
    post:
      operationId: createCheckout
      tags: [billing]
      description: "Errors: 409 `purchases_unavailable`, 429 `rate_limited` with `retryAt`."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [tier, planMonths]
              properties:
                tier: { $ref: "#/components/schemas/PaidTier" }
                planMonths: { $ref: "#/components/schemas/PlanMonths" }
      responses:
        "200":
          description: The provider's page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Checkout" }
        default: { $ref: "#/components/responses/Error" }
  /billing/webhook:
    post:
      operationId: receivePaymentEvent
      tags: [billing]
      description: |
        Called by the payment provider with the Standard Webhooks headers `webhook-id`, `webhook-timestamp` and
        `webhook-signature`. Errors: 401 `invalid_signature`, 404 `not_found`, 409 `price_mismatch` or `payment_conflict`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PaymentEvent" }
      responses:
        "204": { description: "The event is recorded, or was already." }
        default: { $ref: "#/components/responses/Error" }
  /admin/entitlements:
    post:
      operationId: grantPlan
      tags: [billing]
      description: "Adds a free period. Errors: 404 `not_found`, 409 `payment_conflict`."
      security: [admin: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/GrantRequest" }
      responses:
        "200":
          description: The grant.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Grant" }
        default: { $ref: "#/components/responses/Error" }
  /admin/entitlements/{id}:
    delete:
      operationId: revokeGrant
      tags: [billing]
      description: "`id` is a `grantId`. Errors: 404 `not_found`."
      security: [admin: []]
      parameters: [$ref: "#/components/parameters/IdPath"]
      responses:
        "204": { description: The grant's unused time is removed. }
        default: { $ref: "#/components/responses/Error" }
  /admin/grant-batches:
    post:
      operationId: grantBatch
      tags: [billing]
      description: |
        Adds a free period to each address, once for each `batchId`. An address without an account gets it at its first
        sign-in within a year. One invalid address fails the request before anything is granted.
      security: [admin: []]
      x-max-body-bytes: 262144
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/GrantBatchRequest" }
      responses:
        "200":
          description: One grant for each distinct address.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/GrantBatch" }
        default: { $ref: "#/components/responses/Error" }
  /admin/learners:
    get:
      operationId: findLearners
      tags: [account]
      security: [admin: []]
      parameters:
        - name: query
          in: query
          required: true
          description: A whole e-mail address, name, user id, certificate code or payment id.
          schema: { type: string, minLength: 1, maxLength: 320 }
      responses:
        "200":
          description: At most 20 learners, newest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/LearnerList" }
        default: { $ref: "#/components/responses/Error" }
  /admin/email-changes:
    post:
      operationId: changeEmail
      tags: [account]
      description: "Moves an account to another address and ends its sessions. Errors: 404 `not_found`, 409 `email_taken`."
      security: [admin: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/EmailChange" }
      responses:
        "200": { $ref: "#/components/responses/User" }
        default: { $ref: "#/components/responses/Error" }
  /admin/certificates/{id}:
    patch:
      operationId: updateCertificate
      tags: [certificate]
      description: "`id` is the certificate's code. Errors: 404 `not_found`, also if its holder deleted the account."
      security: [admin: []]
      parameters: [$ref: "#/components/parameters/IdPath"]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CertificateUpdate" }
      responses:
        "200":
          description: The certificate.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Certificate" }
        default: { $ref: "#/components/responses/Error" }
  /admin/content:
    get:
      operationId: getContentManifest
      tags: [content]
      security: [admin: []]
      responses:
        "200":
          description: The source hashes of everything published.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ContentManifest" }
        default: { $ref: "#/components/responses/Error" }
  /admin/courses/{id}:
    put:
      operationId: importCourse
      tags: [content]
      description: "Publishes a course from its seed files, atomically, and retires the lessons that it no longer lists. Errors: 400 `invalid_content`, whose message has one `file:line: cause` line for each violation."
      security: [admin: []]
      x-max-body-bytes: 10485760
      parameters: [$ref: "#/components/parameters/IdPath"]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [course, mediaNames]
              properties:
                course: { type: string, format: binary }
                lessons: { type: array, items: { type: string, format: binary }, description: "Each is named `{name}.yaml`." }
                pronunciation: { type: string, format: binary }
                mediaNames: { $ref: "#/components/schemas/MediaNamesFile" }
      responses:
        "204": { description: Published. }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: retireCourse
      tags: [content]
      security: [admin: []]
      parameters: [$ref: "#/components/parameters/IdPath"]
      responses:
        "204": { description: Retired. Learners keep their history. }
        default: { $ref: "#/components/responses/Error" }
  /admin/collections/{id}:
    put:
      operationId: importCollection
      tags: [content]
      description: "Publishes `en-phrasebook`, `de-interview-questions` or their like as a course, as `importCourse` does. `retireCourse` retires it."
      security: [admin: []]
      x-max-body-bytes: 10485760
      parameters: [$ref: "#/components/parameters/IdPath"]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [files, mediaNames]
              properties:
                files: { type: array, items: { type: string, format: binary }, description: "The seed files, under their own names." }
                pronunciation: { type: string, format: binary }
                mediaNames: { $ref: "#/components/schemas/MediaNamesFile" }
      responses:
        "204": { description: Published. }
        default: { $ref: "#/components/responses/Error" }
  /admin/banks/{id}:
    put:
      operationId: importBank
      tags: [content]
      description: "Publishes a question bank, such as `en-placement` or `de-a1-exam`. Errors: 400 `invalid_content`, whose message has one `file:line: cause` line for each violation."
      security: [admin: []]
      x-max-body-bytes: 10485760
      parameters: [$ref: "#/components/parameters/IdPath"]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [bank, mediaNames]
              properties:
                bank: { type: string, format: binary }
                pronunciation: { type: string, format: binary }
                mediaNames: { $ref: "#/components/schemas/MediaNamesFile" }
      responses:
        "204": { description: Published. }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteBank
      tags: [content]
      security: [admin: []]
      parameters: [$ref: "#/components/parameters/IdPath"]
      responses:
        "204": { description: Deleted. Attempts keep their questions. }
        default: { $ref: "#/components/responses/Error" }
  /admin/media:
    post:
      operationId: uploadMedia
      tags: [content]
      description: "A file is at most 10 MB of MP3, M4A, WAV, WebP, PNG or JPEG, judged by its bytes. Errors: 415 `unsupported_media_type`."
      security: [admin: []]
      x-max-body-bytes: 11534336
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [files]
              properties:
                files: { type: array, items: { type: string, format: binary } }
      responses:
        "200":
          description: The names of the stored files.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MediaNameList" }
        default: { $ref: "#/components/responses/Error" }
  /admin/media/missing:
    post:
      operationId: listMissingMedia
      tags: [content]
      security: [admin: []]
      x-max-body-bytes: 1048576
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MediaNameList" }
      responses:
        "200":
          description: The given names that the server lacks.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MediaNameList" }
        default: { $ref: "#/components/responses/Error" }
  /admin/items/{id}/{mediaKind}:
    put:
      operationId: setItemMedia
      tags: [content]
      description: "Replaces an item's rendered audio, for as long as its text stays the same, or a word's picture. Errors: 415 `unsupported_media_type`."
      security: [admin: []]
      x-max-body-bytes: 11534336
      parameters:
        - $ref: "#/components/parameters/IdPath"
        - { name: mediaKind, in: path, required: true, schema: { $ref: "#/components/schemas/MediaKind" } }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        "200":
          description: The item.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Item" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: resetItemMedia
      tags: [content]
      security: [admin: []]
      parameters:
        - $ref: "#/components/parameters/IdPath"
        - { name: mediaKind, in: path, required: true, schema: { $ref: "#/components/schemas/MediaKind" } }
      responses:
        "200":
          description: The item with the audio or picture of its seed file.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Item" }
        default: { $ref: "#/components/responses/Error" }
  /admin/reports:
    get:
      operationId: listReports
      tags: [content]
      security: [admin: []]
      responses:
        "200":
          description: The items with open reports, those that most learners reported first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ReportedItemList" }
        default: { $ref: "#/components/responses/Error" }
  /admin/reports/{id}:
    delete:
      operationId: closeReports
      tags: [content]
      description: "Deletes the reports of the item `id`. Errors: 404 `not_found` if it has none."
      security: [admin: []]
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "200":
          description: The deleted reports.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ContentReportList" }
        default: { $ref: "#/components/responses/Error" }
  /admin/audio:
    get:
      operationId: listItemAudio
      tags: [content]
      security: [admin: []]
      parameters:
        - { name: courseId, in: query, schema: { type: string, maxLength: 200 } }
        - { name: status, in: query, schema: { $ref: "#/components/schemas/AudioStatus" } }
      responses:
        "200":
          description: The published items that have audio.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ItemAudioList" }
        default: { $ref: "#/components/responses/Error" }
components:
  securitySchemes:
    session:
      type: http
      scheme: bearer
      description: "Errors: 401 `unauthorized` or `account_deleted`."
    admin:
      type: http
      scheme: bearer
      description: The server's `ADMIN_TOKEN`.
  parameters:
    IdPath: { name: id, in: path, required: true, schema: { type: string, maxLength: 200 } }
    StudyLangQuery: { name: studyLang, in: query, required: true, schema: { $ref: "#/components/schemas/StudyLang" } }
  requestBodies:
    StudyLangBody:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [studyLang]
            properties:
              studyLang: { $ref: "#/components/schemas/StudyLang" }
    AnswersBody:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [answers]
            properties:
              answers:
                description: One entry for each question.
                type: array
                maxItems: 50
                items: { $ref: "#/components/schemas/OptionIndex" }
  responses:
    Error:
      description: "Any call may give 400 `invalid_request`, 413 `payload_too_large`, 429 `rate_limited` or 503 `unavailable`."
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    Session:
      description: A session.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Session" }
    User:
      description: The signed-in user.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/User" }
    ExamAttempt:
      description: The attempt.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/ExamAttempt" }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        field: { type: string }
        retryAt: { type: string, format: date-time }
        retrySeconds: { type: integer, description: "The time until `retryAt`, for a device whose clock is wrong." }
    StudyLang: { type: string, enum: [en, de] }
    ExplainLang: { type: string, enum: [tr, en] }
    Track: { type: string, enum: [river, ocean, hotel] }
    Position: { type: string, enum: [restaurant, bar, galley, reception, cabin] }
    Level: { type: string, enum: [A1, A2, B1, B2, C1, C2] }
    Skill: { type: string, enum: [listening, reading, grammar, vocabulary, numbers] }
    PaidTier: { type: string, enum: [premium, gold] }
    PlanMonths: { type: integer, enum: [1, 3, 6] }
    OptionIndex: { type: integer, minimum: -1, maximum: 3, description: "-1 is no answer." }
    LocalDate:
      type: string
      format: date
      description: A calendar date without a time zone.
      x-go-type: civil.Date
      x-go-type-import: { path: cloud.google.com/go/civil }
    UtcOffsetMinutes:
      description: The device's local time minus UTC, which gives a certificate its `issueDate`.
      type: integer
      minimum: -720
      maximum: 840
      x-go-type-skip-optional-pointer: true
    ExamSubject:
      description: Has either `level` or `position`.
      type: object
      required: [studyLang]
      properties:
        studyLang: { $ref: "#/components/schemas/StudyLang" }
        level: { $ref: "#/components/schemas/Level" }
        position: { $ref: "#/components/schemas/Position" }
    LocalizedText:
      description: "`text` is in the study language. Where `en` is absent, English readers see `text`."
      type: object
      properties:
        text: { type: string }
        tr: { type: string }
        en: { type: string }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: "#/components/schemas/User" }
    UserSettings:
      description: The editable User fields. Name lengths count code points after trimming and NFC.
      type: object
      additionalProperties: false
      properties:
        displayName: { type: string, description: At most 60 characters. }
        certificateName: { type: string, description: "2 to 60 characters, of which at least two are letters." }
        studyLang: { $ref: "#/components/schemas/StudyLang" }
        explainLang: { $ref: "#/components/schemas/ExplainLang" }
        track: { $ref: "#/components/schemas/Track" }
        position: { $ref: "#/components/schemas/Position" }
        reminderTime:
          type: string
          nullable: true
          pattern: '^([01]\d|2[0-3]):[0-5]\d$'
          x-go-type: nullable.Nullable[string]
          x-omitempty: true
          x-go-type-skip-optional-pointer: true
        targetDate:
          type: string
          nullable: true
          format: date
          x-go-type: nullable.Nullable[civil.Date]
          x-omitempty: true
          x-go-type-skip-optional-pointer: true
        planStartDate:
          description: The date on which the study plan was set.
          type: string
          nullable: true
          format: date
          x-go-type: nullable.Nullable[civil.Date]
          x-omitempty: true
          x-go-type-skip-optional-pointer: true
        targetKind: { $ref: "#/components/schemas/TargetKind" }
        goal: { $ref: "#/components/schemas/Goal" }
        dailyMinutes: { type: integer, minimum: 5, maximum: 240 }
        plannedLessonCount: { type: integer, minimum: 0, maximum: 10000, description: The lessons that the study plan held on `planStartDate`. }
    Goal: { type: string, enum: [interview, joining, general], description: "What the learner studies for. With a `targetDate`, `targetKind` takes precedence." }
    TargetKind: { type: string, enum: [interview, joining], description: What happens on the study plan's `targetDate`. }
    DailyReview:
      description: The number of cards that the daily review asked on the newest date with an answer, on all devices.
      type: object
      required: [date, answeredCount]
      properties:
        date: { $ref: "#/components/schemas/LocalDate" }
        answeredCount: { type: integer }
    User:
      description: "`track` and `position` are absent until onboarding sets them. Unset names are empty."
      type: object
      required: [id, authId, email, displayName, certificateName, studyLang, explainLang, currentLevel, levels, placementRetryAt, points, streakDays, lastStudyDate, reminderTime, targetDate, planStartDate, targetKind, createdAt]
      properties:
        id: { type: string }
        authId: { type: string }
        email: { type: string }
        displayName: { type: string }
        certificateName: { type: string }
        studyLang: { $ref: "#/components/schemas/StudyLang" }
        explainLang: { $ref: "#/components/schemas/ExplainLang" }
        track: { $ref: "#/components/schemas/Track" }
        position: { $ref: "#/components/schemas/Position" }
        currentLevel: { $ref: "#/components/schemas/Level" }
        levels:
          description: The current level of each study language.
          type: object
          required: [en, de]
          properties:
            en: { $ref: "#/components/schemas/Level" }
            de: { $ref: "#/components/schemas/Level" }
        placementRetryAt:
          description: When the placement test reopens, for each study language in which it was taken.
          type: object
          properties:
            en: { type: string, format: date-time }
            de: { type: string, format: date-time }
        points: { type: integer }
        streakDays: { type: integer, description: "As of the request's `localDate` in /sync, and of the UTC date elsewhere." }
        lastStudyDate: { type: string, format: date, nullable: true, x-go-type: civil.Date }
        dailyReview: { $ref: "#/components/schemas/DailyReview" }
        reminderTime: { type: string, nullable: true }
        targetDate: { type: string, format: date, nullable: true, x-go-type: civil.Date }
        planStartDate: { type: string, format: date, nullable: true, x-go-type: civil.Date }
        targetKind: { $ref: "#/components/schemas/TargetKind" }
        goal: { $ref: "#/components/schemas/Goal" }
        dailyMinutes: { type: integer }
        plannedLessonCount: { type: integer }
        createdAt: { type: string, format: date-time }
    Course:
      type: object
      required: [id, studyLang, kind, track, position, level, title, titleTr, titleEn, descriptionTr, descriptionEn, order, hasExam, lessons]
      properties:
        id: { type: string }
        studyLang: { $ref: "#/components/schemas/StudyLang" }
        kind:
          description: |
            `phrasebook` and `interview_questions` are collections, whose lessons are not played: each is the shift phrases
            of one position (or of all), or one interview question. An app skips a kind that it does not know.
          type: string
          enum: [life_board, life_hotel, position, level, interview, starter, phrasebook, interview_questions]
        track: { type: string, nullable: true }
        position: { type: string, nullable: true }
        level: { type: string, nullable: true }
        title: { type: string }
        titleTr: { type: string }
        titleEn: { type: string }
        descriptionTr: { type: string }
        descriptionEn: { type: string }
        imageUrl: { type: string }
        order: { type: integer }
        hasExam: { type: boolean, description: The course is a level whose exam is published. }
        examBankId: { type: string, description: "The published exam of a level or position course, such as `en-bar-exam`." }
        lessons: { type: array, items: { $ref: "#/components/schemas/LessonSummary" } }
    LessonSummary:
      description: "`position` or `track` is present when the lesson is only for learners who have it."
      type: object
      required: [id, courseId, order, title, titleTr, titleEn, objectiveTr, objectiveEn, freeTier, stepCount, exerciseCount, version]
      properties:
        id: { type: string }
        courseId: { type: string }
        order: { type: integer, description: Counts from 1. }
        title: { type: string }
        titleTr: { type: string }
        titleEn: { type: string }
        objectiveTr: { type: string }
        objectiveEn: { type: string }
        imageUrl: { type: string, description: The picture of the first word that has one. }
        freeTier: { type: boolean }
        position: { $ref: "#/components/schemas/Position" }
        track: { $ref: "#/components/schemas/Track" }
        topic: { $ref: "#/components/schemas/LessonTopic" }
        stepCount: { type: integer, description: The number of items. }
        exerciseCount: { type: integer }
        version: { type: string, description: A short hash that changes with the lesson or its media. }
        packBytes: { type: integer, description: The size of the pack. Only the catalog has it. }
    LessonTopic: { type: string, enum: [first_days, safety], description: Marks a lesson that comes early before joining. }
    Lesson:
      allOf:
        - $ref: "#/components/schemas/LessonSummary"
        - type: object
          required: [roles, items]
          properties:
            roles:
              type: object
              required: [learner, partner]
              properties:
                learner: { $ref: "#/components/schemas/LocalizedText" }
                partner: { $ref: "#/components/schemas/LocalizedText" }
            items:
              description: |
                Words, sentences, the grammar card and exercises, in this order. In a phrasebook, each `situation` is
                followed by its sentences. An interview question has `interview_question`, `model_answer` and `follow_up`.
              type: array
              items: { $ref: "#/components/schemas/Item" }
    Item:
      type: object
      required: [id, lessonId, type, textTarget, explanationTr, explanationEn, imageUrl, audioUrl]
      properties:
        id: { type: string }
        lessonId: { type: string }
        type: { type: string, enum: [word, sentence, grammar, exercise, situation, interview_question, model_answer, follow_up] }
        textTarget: { type: string, description: "The word, line, grammar title or exercise prompt (empty for `word_order`)." }
        explanationTr: { type: string }
        explanationEn: { type: string }
        imageUrl: { type: string, nullable: true }
        audioUrl: { type: string, nullable: true }
        isRecording: { type: boolean, description: "`audioUrl` is an editor's recording." }
        note: { $ref: "#/components/schemas/LocalizedText" }
        plural: { type: string }
        forms: { type: string }
        speaker: { type: string, enum: [learner, partner] }
        grammar: { $ref: "#/components/schemas/Grammar" }
        exercise: { $ref: "#/components/schemas/Exercise" }
        answerFrame: { $ref: "#/components/schemas/AnswerFrame" }
    AnswerFrame:
      description: An interview answer to complete. Each language of `template` holds each blank once, as `{id}`.
      type: object
      required: [template, blanks]
      properties:
        template: { $ref: "#/components/schemas/LocalizedText" }
        blanks: { type: array, items: { $ref: "#/components/schemas/AnswerBlank" } }
    AnswerBlank:
      type: object
      required: [id, label, choices]
      properties:
        id: { type: string }
        label: { $ref: "#/components/schemas/LocalizedText" }
        choices: { type: array, items: { $ref: "#/components/schemas/LocalizedText" }, description: Empty for a blank that the learner types. }
    Grammar:
      type: object
      required: [title, examples]
      properties:
        title: { $ref: "#/components/schemas/LocalizedText" }
        examples: { type: array, items: { $ref: "#/components/schemas/LocalizedText" } }
    Exercise:
      type: object
      required: [format, options, answer]
      properties:
        format: { type: string, enum: [multiple_choice, fill_in, word_order, listen_and_pick] }
        options:
          description: The choices (answer included) or the tiles, sorted; empty for `fill_in`. The app shuffles them.
          type: array
          items: { type: string }
        answer: { type: string }
        acceptedAnswers: { type: array, items: { type: string } }
        audioText: { type: string }
        instruction: { $ref: "#/components/schemas/LocalizedText" }
    ContentManifest:
      type: object
      required: [courses, banks]
      properties:
        courses: { type: object, additionalProperties: { $ref: "#/components/schemas/CourseManifest" } }
        banks: { type: object, additionalProperties: { type: string }, description: The source hash of each bank id. }
    CourseManifest:
      type: object
      required: [sourceHash, lessons, lessonOrder]
      properties:
        sourceHash: { type: string, description: Covers the course and its lessons. }
        lessons: { type: object, additionalProperties: { type: string }, description: The source hash of each lesson id. }
        lessonOrder: { type: array, items: { type: string }, description: The lesson ids in teaching order. }
    MediaKind: { type: string, enum: [audio, image] }
    MediaNameList:
      type: object
      required: [names]
      properties:
        names: { type: array, items: { type: string }, description: "Each is `{sha256}.{extension}`." }
    MediaNamesFile:
      description: A JSON object from each media path in the content directory to the name of the uploaded file.
      type: string
      format: binary
    AudioStatus: { type: string, enum: [missing, rendered, recorded], description: "`missing` means that the server lacks the file." }
    ItemAudio:
      type: object
      required: [itemId, text, audioUrl, status]
      properties:
        itemId: { type: string }
        text: { type: string }
        audioUrl: { type: string }
        status: { $ref: "#/components/schemas/AudioStatus" }
    ReportReason: { type: string, enum: [answer, translation, text, audio, picture, other] }
    ContentReport:
      type: object
      required: [itemId, reason, note, explainLang, reportedAt]
      properties:
        itemId: { type: string }
        reason: { $ref: "#/components/schemas/ReportReason" }
        note: { type: string }
        explainLang: { $ref: "#/components/schemas/ExplainLang" }
        reportedAt: { type: string, format: date-time }
    ContentReportList:
      type: object
      required: [reports]
      properties:
        reports: { type: array, items: { $ref: "#/components/schemas/ContentReport" } }
    ReportedItem:
      type: object
      required: [itemId, text, learnerCount, reports]
      properties:
        itemId: { type: string }
        text: { type: string, description: The item's text as it is published now. }
        learnerCount: { type: integer }
        reports: { type: array, items: { $ref: "#/components/schemas/ContentReport" } }
    ReportedItemList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ReportedItem" } }
    ItemAudioList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ItemAudio" } }
    SyncRequest:
      type: object
      required: [sentAt, localDate, events]
      properties:
        sentAt: { type: string, format: date-time }
        localDate: { $ref: "#/components/schemas/LocalDate" }
        cursor: { type: integer, format: int64, minimum: 0, description: Omitted in a device's first sync. }
        events:
          description: Each is a SyncEvent, validated on its own so that an invalid one blocks no other.
          type: array
          maxItems: 500
          items: { nullable: true }
          x-go-type: "[]json.RawMessage"
    SyncEvent:
      description: |
        Fields by `type`:
        - `lesson_step`: `lessonId`, `stepIndex`, `correctItemIds`, `retryItemIds`
        - `lesson_finished`: `lessonId`, `correctItemIds` or `score`, `missedItemIds`
        - `card_added`: `itemId` (of a word or a sentence)
        - `card_reviewed`: `itemId`, `rating`
        - `card_review_undone`: `itemId`, `reviewEventId` (no effect once another event has rated the card)
        - `practice_answered`: `isCorrect`, and `itemId` if the question was about a card or a lesson's exercise
        - `review_finished`: `studyLang`, `answeredCount`
        - `settings_changed`: `settings` (last write per field)
        - `phrase_saved`: `phraseId`, `studyLang`, `textTarget`, `explanation` (last write wins). The first save adds
          a review card whose `itemId` is `phraseId`, due the next day.
        - `phrase_deleted`: `phraseId` (last write wins; removes the card)
        - `problem_reported`: `itemId`, `reason`, `note` (may be empty). A learner can have 200 open reports.
        - `favorite_changed`: `itemId` (of an item or a phrase), `isFavorite` (last write wins)
        - `interview_answer_saved`: `lessonId` (of an interview question), `answerText`, `blankValues`. The last write
          wins, but a complete answer wins over a draft if neither device had seen the other write.
        - `interview_answer_rehearsed`: `lessonId`, `rehearsalLevel` (the highest stays)
        - `interview_answer_checked`: `lessonId`, `passedChecks` (last write wins)
      type: object
      required: [id, type, occurredAt, localDate]
      properties:
        id: { type: string, minLength: 1, maxLength: 64 }
        type: { type: string, enum: [lesson_step, lesson_finished, card_reviewed, review_finished, settings_changed, phrase_saved, phrase_deleted, favorite_changed, card_added, card_review_undone, practice_answered, problem_reported, interview_answer_saved, interview_answer_rehearsed, interview_answer_checked] }
        occurredAt: { type: string, format: date-time, description: With the device's UTC offset. }
        localDate: { $ref: "#/components/schemas/LocalDate" }
        origin: { $ref: "#/components/schemas/EventOrigin" }
        lessonId: { type: string }
        stepIndex: { type: integer, minimum: 0, description: "The next item to show; `stepCount` while wrong exercises return." }
        correctItemIds: { type: array, items: { type: string } }
        retryItemIds: { type: array, items: { type: string } }
        missedItemIds: { type: array, items: { type: string }, description: The exercises whose first answer was wrong. }
        score: { type: integer, minimum: 0, description: "Replaces `correctItemIds` in a lesson that is sent again after `isReset`." }
        itemId: { type: string }
        rating: { type: string, enum: [knew, forgot] }
        reviewEventId: { type: string, description: The id of the event that rated the card. }
        reason: { $ref: "#/components/schemas/ReportReason" }
        note: { type: string, maxLength: 500 }
        isCorrect: { type: boolean }
        studyLang: { $ref: "#/components/schemas/StudyLang" }
        answeredCount: { type: integer, minimum: 0 }
        settings: { $ref: "#/components/schemas/UserSettings" }
        phraseId: { type: string, pattern: "^phrase-[0-9a-f-]{36}$" }
        textTarget: { type: string, minLength: 1, maxLength: 200 }
        explanation: { type: string, minLength: 1, maxLength: 200 }
        isFavorite: { type: boolean }
        answerText: { type: string, maxLength: 1500, description: Empty in a draft. }
        blankValues: { $ref: "#/components/schemas/BlankValues" }
        rehearsalLevel: { type: integer, minimum: 1, maximum: 4 }
        passedChecks: { type: array, uniqueItems: true, maxItems: 3, items: { $ref: "#/components/schemas/SelfCheck" } }
    EventOrigin:
      description: |
        What the device had seen when it recorded the event. A write wins over those of its queue with a lower `sequence`
        and over those up to `cursor`; `occurredAt` decides between all others. Events without an origin form one queue for
        each request, and have seen the request's `cursor` if they are less than a day old.
      type: object
      required: [queueId, sequence, cursor]
      properties:
        queueId: { type: string, pattern: '^[\w-]{1,36}$' }
        sequence: { type: integer, format: int64, minimum: 0 }
        cursor: { type: integer, format: int64, minimum: 0 }
    SyncResponse:
      description: The lists hold what changed since `cursor`. While `hasMore` is true, call again with the new `cursor`.
      type: object
      required: [cursor, hasMore, rejectedEvents, user, lessonProgress, reviewCards, studyDates, phrases, favorites, interviewAnswers]
      properties:
        cursor: { type: integer, format: int64 }
        hasMore: { type: boolean }
        isReset: { type: boolean, description: "The request's `cursor` is from changes that a restored backup lacks, so the lists start from nothing." }
        token: { type: string, description: A renewed session token that replaces the caller's. }
        rejectedEvents: { type: array, items: { $ref: "#/components/schemas/RejectedEvent" } }
        user: { $ref: "#/components/schemas/User" }
        lessonProgress: { type: array, items: { $ref: "#/components/schemas/LessonProgress" } }
        reviewCards: { type: array, items: { $ref: "#/components/schemas/ReviewCard" } }
        studyDates: { type: array, items: { $ref: "#/components/schemas/LocalDate" } }
        studyTimes:
          description: When the learner studied on each of `studyDates`, with the device's UTC offset, where that is known.
          type: object
          additionalProperties: { type: string, format: date-time }
          x-go-type-skip-optional-pointer: true
        phrases: { type: array, items: { $ref: "#/components/schemas/Phrase" } }
        favorites: { type: array, items: { $ref: "#/components/schemas/Favorite" } }
        interviewAnswers: { type: array, items: { $ref: "#/components/schemas/InterviewAnswer" } }
    RejectedEvent:
      type: object
      required: [id, code]
      properties:
        id: { type: string }
        code: { type: string, description: "`invalid_event`, `not_found` (lesson, card or item), `plan_required`, `phrase_limit_reached` or `report_limit_reached`." }
        field: { type: string, description: "The invalid field of an `invalid_event`. If it is `type`, a newer server may accept the event, so the device keeps it." }
    LessonProgress:
      description: |
        `stepIndex`, `correctItemIds` and `retryItemIds` describe the unfinished run, also in a replay. The last write
        (see EventOrigin), whose `occurredAt` is kept as `updatedAt`, sets them, and `lesson_finished` resets them.
      type: object
      required: [lessonId, status, stepIndex, correctItemIds, retryItemIds, score, completedAt, updatedAt]
      properties:
        lessonId: { type: string }
        status: { type: string, enum: [not_started, in_progress, done] }
        stepIndex: { type: integer }
        correctItemIds: { type: array, items: { type: string } }
        retryItemIds: { type: array, items: { type: string } }
        mistakeItemIds:
          description: The exercises that finished runs missed, and that no replay or practice has answered correctly since.
          type: array
          items: { type: string }
          x-go-type-skip-optional-pointer: true
        score: { type: integer, description: Correct exercises in the newest finished run. }
        completedAt: { type: string, format: date-time, nullable: true, description: The end of the earliest finished run. }
        scoredAt: { type: string, format: date-time, description: The end of the run that `score` comes from. }
        updatedAt: { type: string, format: date-time }
    ItemContent:
      description: What a device needs to show a word or a sentence without its lesson.
      type: object
      properties:
        textTarget: { type: string }
        explanationTr: { type: string }
        explanationEn: { type: string }
        imageUrl: { type: string }
        audioUrl: { type: string }
        isRecording: { type: boolean }
        speaker: { type: string, enum: [learner, partner], x-go-type: ItemSpeaker }
        plural: { type: string }
        replyToItemId: { type: string, description: "The preceding line of the dialogue, if the other speaker says it." }
    ReviewCard:
      description: |
        The ItemContent is omitted where a device at `cursor` is known to have it. The card of a learner's own phrase has none.
      allOf:
        - $ref: "#/components/schemas/ItemContent"
        - type: object
          required: [itemId, studyLang, intervalDays, ease, dueDate, lapses, reviewCount, addedAt]
          properties:
            itemId: { type: string }
            studyLang: { $ref: "#/components/schemas/StudyLang" }
            intervalDays: { type: integer }
            ease: { type: number, format: double }
            dueDate: { $ref: "#/components/schemas/LocalDate" }
            lapses: { type: integer }
            reviewCount: { type: integer, description: "The ratings that changed the card, in review and in practice." }
            lastReviewDate: { $ref: "#/components/schemas/LocalDate" }
            lastPracticeDate: { $ref: "#/components/schemas/LocalDate" }
            addedAt: { type: string, format: date-time, description: "`occurredAt` of the event that added the card." }
    Phrase:
      description: A deleted phrase has only `id`, `isDeleted` and `updatedAt`.
      type: object
      required: [id, isDeleted, updatedAt]
      properties:
        id: { type: string }
        studyLang: { $ref: "#/components/schemas/StudyLang" }
        textTarget: { type: string }
        explanation: { type: string }
        isDeleted: { type: boolean }
        updatedAt: { type: string, format: date-time }
    Favorite:
      type: object
      required: [itemId, isFavorite]
      properties:
        itemId: { type: string }
        isFavorite: { type: boolean }
        item: { $ref: "#/components/schemas/ItemContent" }
    InterviewAnswer:
      description: The learner's own answer to the interview question `lessonId`.
      type: object
      required: [lessonId, text, blankValues, rehearsalLevel, passedChecks]
      properties:
        lessonId: { type: string }
        text: { type: string, description: "The whole answer, so that it outlives a change to the frame. Empty in a draft." }
        blankValues: { $ref: "#/components/schemas/BlankValues" }
        savedAt: { type: string, format: date-time }
        rehearsalLevel: { type: integer, description: The highest finished stage of rehearsal; 0 before the first. }
        rehearsedAt: { type: string, format: date-time }
        passedChecks: { type: array, items: { $ref: "#/components/schemas/SelfCheck" }, description: From the last mock interview that asked the question. }
        checkedAt: { type: string, format: date-time }
    BlankValues:
      description: The text in the study language that fills each blank, by the blank's id.
      type: object
      maxProperties: 50
      additionalProperties: { type: string, maxLength: 1500 }
    SelfCheck: { type: string, enum: [understood, complete, fluent] }
    Question:
      description: Holds neither the key nor a listening transcript.
      type: object
      required: [skill, prompt, options]
      properties:
        skill: { $ref: "#/components/schemas/Skill" }
        prompt: { type: string }
        instruction: { $ref: "#/components/schemas/LocalizedText" }
        options: { type: array, items: { type: string } }
        passage: { type: string }
        audioUrl: { type: string }
    Placement:
      type: object
      required: [id, questions]
      properties:
        id: { type: string }
        questions: { type: array, items: { $ref: "#/components/schemas/Question" } }
    PlacementResult:
      type: object
      description: "`level` is the new current level. It is above `scoredLevel` when the learner has passed that level's exam."
      required: [correct, level, scoredLevel, retryAt]
      properties:
        correct: { type: integer }
        level: { $ref: "#/components/schemas/Level" }
        scoredLevel: { $ref: "#/components/schemas/Level" }
        retryAt: { type: string, format: date-time }
    ExamStart:
      description: Has either `level` or `position`.
      type: object
      required: [studyLang]
      properties:
        studyLang: { $ref: "#/components/schemas/StudyLang" }
        level: { $ref: "#/components/schemas/Level" }
        position: { $ref: "#/components/schemas/Position" }
        utcOffsetMinutes: { $ref: "#/components/schemas/UtcOffsetMinutes" }
    ExamAnswer:
      type: object
      required: [questionIndex, optionIndex]
      properties:
        questionIndex: { type: integer, minimum: 0, maximum: 49 }
        optionIndex: { $ref: "#/components/schemas/OptionIndex" }
        timeMs:
          description: The attempt's `elapsedMs` when the option was chosen; by default, on arrival. The latest choice counts.
          type: integer
          minimum: 0
    ExamUpdate:
      type: object
      required: [answers]
      properties:
        answers: { type: array, maxItems: 50, items: { $ref: "#/components/schemas/ExamAnswer" } }
        isSubmitted: { type: boolean, x-go-type-skip-optional-pointer: true }
    ExamAttempt:
      description: The result fields, from `scorePct` on, are present once `submittedAt` is set. A pass has the learner's `currentLevel`.
      type: object
      required: [id, kind, studyLang, startedAt, submittedAt, remainingSeconds, questionCount]
      properties:
        id: { type: string }
        kind: { type: string, enum: [level, position, screening] }
        studyLang: { $ref: "#/components/schemas/StudyLang" }
        level: { $ref: "#/components/schemas/Level" }
        position: { $ref: "#/components/schemas/Position" }
        startedAt: { type: string, format: date-time }
        submittedAt: { type: string, format: date-time, nullable: true }
        remainingSeconds: { type: integer }
        questionCount: { type: integer }
        questions: { type: array, items: { $ref: "#/components/schemas/Question" } }
        answers: { type: array, items: { $ref: "#/components/schemas/OptionIndex" } }
        elapsedMs: { type: integer, description: "The time since `startedAt`, while the attempt is open." }
        answerTimesMs: { type: array, items: { type: integer }, description: "The `timeMs` of each answer, while the attempt is open." }
        scorePct: { type: integer }
        correctCount: { type: integer }
        passed: { type: boolean }
        skillScores:
          description: Empty when fewer than half of the questions are answered.
          type: array
          items: { $ref: "#/components/schemas/SkillScore" }
        isTimedOut: { type: boolean }
        isVoid: { type: boolean, description: "It timed out with no answer saved, and causes no wait." }
        lateAnswerCount: { type: integer, description: The answers that arrived after the attempt had closed. }
        currentLevel: { $ref: "#/components/schemas/Level" }
        certificate: { $ref: "#/components/schemas/Certificate" }
        retryAt: { type: string, format: date-time, description: Absent when the learner may start again now. }
        retrySeconds: { type: integer, description: "The time until `retryAt`, for a device whose clock is wrong." }
        mistakes:
          description: Only for a screening test.
          type: array
          items: { $ref: "#/components/schemas/Mistake" }
    SkillScore:
      type: object
      required: [skill, correctCount, questionCount]
      properties:
        skill: { $ref: "#/components/schemas/Skill" }
        correctCount: { type: integer }
        questionCount: { type: integer }
    Mistake:
      type: object
      required: [questionIndex, correctOptionIndex, explanationTr, explanationEn]
      properties:
        questionIndex: { type: integer }
        correctOptionIndex: { type: integer }
        audioText: { type: string }
        explanationTr: { type: string }
        explanationEn: { type: string }
    CertificateRequest:
      description: Has either `level` or `position`.
      type: object
      required: [studyLang]
      properties:
        studyLang: { $ref: "#/components/schemas/StudyLang" }
        level: { $ref: "#/components/schemas/Level" }
        position: { $ref: "#/components/schemas/Position" }
        certificateName: { type: string, description: "The name to print; by default, the user's `certificateName`." }
        utcOffsetMinutes: { $ref: "#/components/schemas/UtcOffsetMinutes" }
    Certificate:
      description: Has either `level` or `position`.
      type: object
      required: [id, code, nameOnCertificate, studyLang, issuedAt, issueDate, revoked, verificationUrl]
      properties:
        id: { type: string }
        code: { type: string }
        nameOnCertificate: { type: string }
        studyLang: { $ref: "#/components/schemas/StudyLang" }
        level: { $ref: "#/components/schemas/Level" }
        position: { $ref: "#/components/schemas/Position" }
        issuedAt: { type: string, format: date-time }
        issueDate: { $ref: "#/components/schemas/LocalDate" }
        revoked: { type: boolean }
        isWithdrawn:
          description: The operator revoked it, and not the deletion of its holder's account.
          type: boolean
          x-go-type-skip-optional-pointer: true
        verificationUrl: { type: string, description: Absolute. }
    CertificateList:
      type: object
      required: [certificates, unissued]
      properties:
        certificates: { type: array, items: { $ref: "#/components/schemas/Certificate" } }
        unissued:
          description: Passed exams that wait for a `certificateName`.
          type: array
          items: { $ref: "#/components/schemas/ExamSubject" }
    Plan:
      type: object
      required: [tier, planMonths, priceMinorUnits]
      properties:
        tier: { $ref: "#/components/schemas/PaidTier" }
        planMonths: { $ref: "#/components/schemas/PlanMonths" }
        priceMinorUnits: { type: integer, description: The price in hundredths of `currency`. }
    PlanList:
      type: object
      required: [purchasesAvailable, plans]
      properties:
        purchasesAvailable: { type: boolean, description: "False without a provider; `plans` is then empty." }
        currency: { type: string, description: ISO 4217. }
        supportEmail: { type: string, description: Whom to ask for a subscription. Present only without a provider. }
        plans: { type: array, items: { $ref: "#/components/schemas/Plan" } }
    Checkout:
      type: object
      required: [id, url, returnUrl]
      properties:
        id: { type: string }
        url: { type: string }
        returnUrl: { type: string, description: "`gangway://checkout`. The provider adds `?status=completed`, `canceled` or `failed`." }
    PaymentStatus:
      description: "`failed` is a declined or abandoned checkout. `canceled` is a paid plan that still runs to its end."
      type: string
      enum: [paid, failed, past_due, canceled, refunded]
    PaymentEvent:
      type: object
      required: [checkoutId, paymentId, status, priceMinorUnits, currency, occurredAt]
      properties:
        checkoutId: { type: string, maxLength: 200 }
        paymentId: { type: string, pattern: "^[!-~]{1,200}$", description: The provider's id of the payment. }
        status: { $ref: "#/components/schemas/PaymentStatus" }
        priceMinorUnits: { type: integer }
        currency: { type: string }
        occurredAt: { type: string, format: date-time }
    GrantRequest:
      type: object
      required: [email, tier, planMonths]
      properties:
        email: { type: string, maxLength: 320 }
        tier: { $ref: "#/components/schemas/PaidTier" }
        planMonths: { $ref: "#/components/schemas/PlanMonths" }
        grantId: { type: string, pattern: '^[\w-]{1,100}$', description: Makes a repeated request add nothing. }
    Grant:
      type: object
      required: [grantId, entitlement]
      properties:
        grantId: { type: string }
        entitlement: { $ref: "#/components/schemas/Entitlement" }
    Entitlement:
      description: After the last period `tier` is `free`, `status` is `expired` and `periodEnd` is in the past.
      type: object
      required: [tier, planMonths, status, periodEnd, providerSubscriptionId, upcomingPeriods]
      properties:
        tier: { type: string, enum: [free, premium, gold] }
        planMonths: { type: integer, nullable: true }
        status: { type: string, enum: [active, past_due, canceled, expired] }
        periodEnd: { type: string, format: date-time, nullable: true, description: "When `tier` ends, consecutive periods of it included." }
        providerSubscriptionId: { type: string }
        upcomingPeriods:
          description: Paid time of another tier that follows `periodEnd`.
          type: array
          items: { $ref: "#/components/schemas/Period" }
    Period:
      type: object
      required: [tier, startsAt, endsAt]
      properties:
        tier: { $ref: "#/components/schemas/PaidTier" }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
    GrantBatchRequest:
      type: object
      required: [batchId, emails, tier, planMonths]
      properties:
        batchId: { type: string, pattern: '^[\w-]{1,80}$' }
        emails: { type: array, minItems: 1, maxItems: 500, items: { type: string, maxLength: 320 } }
        tier: { $ref: "#/components/schemas/PaidTier" }
        planMonths: { $ref: "#/components/schemas/PlanMonths" }
    GrantBatch:
      type: object
      required: [grants]
      properties:
        grants: { type: array, items: { $ref: "#/components/schemas/BatchGrant" } }
    BatchGrant:
      type: object
      required: [email, grantId, status]
      properties:
        email: { type: string }
        grantId: { type: string }
        status:
          description: "`pending` waits for a sign-in. `repeated` added nothing, since the learner already had this batch's grant."
          type: string
          enum: [granted, pending, repeated]
    EmailChange:
      type: object
      required: [email, newEmail]
      properties:
        email: { type: string, maxLength: 320 }
        newEmail: { type: string, maxLength: 320 }
    CertificateUpdate:
      type: object
      additionalProperties: false
      properties:
        certificateName: { type: string }
        revoked: { type: boolean }
    Payment:
      description: A provider's payment, or a grant. The id of a grant is `grant:` and its `grantId`.
      type: object
      required: [id, tier, planMonths, status]
      properties:
        id: { type: string }
        tier: { $ref: "#/components/schemas/PaidTier" }
        planMonths: { $ref: "#/components/schemas/PlanMonths" }
        status: { $ref: "#/components/schemas/PaymentStatus" }
        paidAt: { type: string, format: date-time }
        priceMinorUnits: { type: integer }
        currency: { type: string }
    CheckoutRecord:
      type: object
      required: [id, tier, planMonths, priceMinorUnits, currency, createdAt]
      properties:
        id: { type: string }
        tier: { $ref: "#/components/schemas/PaidTier" }
        planMonths: { $ref: "#/components/schemas/PlanMonths" }
        priceMinorUnits: { type: integer }
        currency: { type: string }
        createdAt: { type: string, format: date-time }
    PlacementRecord:
      type: object
      required: [studyLang, answers, correct, level, takenAt]
      properties:
        studyLang: { $ref: "#/components/schemas/StudyLang" }
        answers: { type: array, items: { $ref: "#/components/schemas/OptionIndex" } }
        correct: { type: integer }
        level: { $ref: "#/components/schemas/Level" }
        takenAt: { type: string, format: date-time }
    Learner:
      description: What support sees of an account. It holds none of the learner's own texts.
      type: object
      required: [user, sessionCount, entitlement, payments, examAttempts, certificates]
      properties:
        user: { $ref: "#/components/schemas/User" }
        sessionCount: { type: integer, format: int64 }
        entitlement: { $ref: "#/components/schemas/Entitlement" }
        payments: { type: array, items: { $ref: "#/components/schemas/Payment" } }
        examAttempts: { type: array, items: { $ref: "#/components/schemas/ExamAttempt" } }
        certificates: { type: array, items: { $ref: "#/components/schemas/Certificate" } }
    LearnerList:
      type: object
      required: [learners]
      properties:
        learners: { type: array, items: { $ref: "#/components/schemas/Learner" } }
    DataExport:
      type: object
      required: [exportedAt, account, progress, placements, checkouts, reports]
      properties:
        exportedAt: { type: string, format: date-time }
        account: { $ref: "#/components/schemas/Learner" }
        progress: { $ref: "#/components/schemas/SyncResponse" }
        placements: { type: array, items: { $ref: "#/components/schemas/PlacementRecord" } }
        checkouts: { type: array, items: { $ref: "#/components/schemas/CheckoutRecord" } }
        reports: { type: array, items: { $ref: "#/components/schemas/ContentReport" } }
