// Written by npm run generate. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Answers 200 while the server can read its database. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            status: "ok";
                        };
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/openapi.json": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** This document. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail a sign-in code. The answer is the same whether or not the address has an account. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        email: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            validForMinutes: number;
                        };
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Trade a code for a session. A childminder's first sign-in makes her account. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        email: string;
                        code: string;
                        /**
                         * @default childminder
                         * @enum {string}
                         */
                        role?: "childminder" | "agent";
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            token: string;
                            userId: string;
                        };
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End this session. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {boolean} */
                            signedOut: true;
                        };
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The devices on which she is signed in, last seen first. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            devices: {
                                id: string;
                                /** @description Such as "Chrome · Windows"; empty if unknown. */
                                name: string;
                                /** Format: date-time */
                                signedInAt: string;
                                /**
                                 * Format: date-time
                                 * @description Up to an hour behind.
                                 */
                                lastSeenAt: string;
                                isCurrent: boolean;
                            }[];
                        };
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/devices/{deviceId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Sign one of her devices out. */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    deviceId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {boolean} */
                            signedOut: true;
                        };
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Store a device's changes and fetch those made since its checkpoint. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @description The version that the caller speaks. This release speaks 1. */
                        protocol: number;
                        /** @description From the last reply; absent on a new device. */
                        checkpoint?: {
                            epoch: string;
                            revision: number;
                        };
                        /** @default [] */
                        push?: {
                            record: {
                                id: string;
                                kind: string;
                            } & {
                                [key: string]: unknown;
                            };
                            deleted: boolean;
                            /** @description The revision that this edit started from; 0 for a record that the device never saw on the server. */
                            baseRevision: number;
                        }[];
                        /**
                         * @description How many changed records to send back; 0 only pushes.
                         * @default 5000
                         */
                        limit?: number;
                        /** @description Leaves out the records that are filed in another year. The checkpoint of the reply then holds for this year only. */
                        year?: number;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @description Stored now, or found stored already with the same content. */
                            accepted: {
                                id: string;
                                revision: number;
                            }[];
                            /** @description Changed on the server since `baseRevision`: its present state, for the device to merge and push again. */
                            conflicts: {
                                record: {
                                    id: string;
                                    kind: string;
                                } & {
                                    [key: string]: unknown;
                                };
                                deleted: boolean;
                                revision: number;
                            }[];
                            /** @description Failed the schema of its kind, or a limit. The rest of the push is stored all the same. */
                            refused: {
                                id: string;
                                field: string;
                                problem: string;
                            }[];
                            /** @description Written after the checkpoint, oldest first, this push included. */
                            changes: {
                                record: {
                                    id: string;
                                    kind: string;
                                } & {
                                    [key: string]: unknown;
                                };
                                deleted: boolean;
                                revision: number;
                            }[];
                            checkpoint: {
                                epoch: string;
                                revision: number;
                            };
                            hasMore: boolean;
                        };
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tax-params/{year}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A year's tax table. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    year: number;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            year: number;
                            version: string;
                            brackets: {
                                upToCents: number | null;
                                ratePct: number;
                            }[];
                            deductions: {
                                code: string;
                                name?: string;
                                amountCents?: number | null;
                                pct?: number | null;
                                requiresHoursCriterion: boolean;
                                starterOnly: boolean;
                                entrepreneurOnly?: boolean;
                                aowAgePct?: number;
                                limitedToProfit?: boolean;
                            }[];
                            mileageRateCents: number;
                            provisional?: boolean;
                            bracketsAowAge?: {
                                upToCents: number | null;
                                ratePct: number;
                            }[];
                            deductionRateCap?: {
                                adjustmentPct: number;
                                fromCents: number;
                            };
                            generalCredit?: {
                                standard: {
                                    maxCents: number;
                                    phaseOutFromCents: number;
                                    phaseOutPct: number;
                                };
                                aowAge: {
                                    maxCents: number;
                                    phaseOutFromCents: number;
                                    phaseOutPct: number;
                                };
                            };
                            labourCredit?: {
                                standard: {
                                    segments: {
                                        fromCents: number;
                                        baseCents: number;
                                        ratePct: number;
                                    }[];
                                };
                                aowAge: {
                                    segments: {
                                        fromCents: number;
                                        baseCents: number;
                                        ratePct: number;
                                    }[];
                                };
                            };
                            combinationCredit?: {
                                standard: {
                                    thresholdCents: number;
                                    ratePct: number;
                                    maxCents: number;
                                };
                                aowAge: {
                                    thresholdCents: number;
                                    ratePct: number;
                                    maxCents: number;
                                };
                            };
                            elderlyCredit?: {
                                maxCents: number;
                                phaseOutFromCents: number;
                                phaseOutPct: number;
                            };
                            zvw?: {
                                ratePct: number;
                                ceilingCents: number;
                            };
                            investmentAllowance?: {
                                minPerAssetCents: number;
                                bands: ({
                                    aboveCents: number;
                                    pctOfTotal: number;
                                } | {
                                    aboveCents: number;
                                    baseCents: number;
                                    ratePct: number;
                                })[];
                            };
                            depreciation?: {
                                investmentThresholdCents: number;
                                maxPctPerYear: number;
                            };
                            limitedCosts?: {
                                deductiblePct: number;
                            };
                            childcareAllowance?: {
                                maxHourlyRateCents: number;
                                maxHoursPerChildPerMonth: number;
                            };
                            sources?: {
                                covers: string[];
                                url: string;
                                note?: string;
                            }[];
                        };
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Which files the server holds. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @description A device sends again what it has and this lacks. */
                            storedIds: string[];
                            /** @description Deleted receipts, whose files a device may drop. */
                            deletedIds: string[];
                        };
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /**
         * Store a receipt or a chat image: JPEG, PNG or PDF, judged by its content. Safe to repeat.
         * @description The part receiptId must come before the part file.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "multipart/form-data": {
                        /** Format: uuid */
                        receiptId: string;
                        /** Format: binary */
                        file: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            mimeType: "image/jpeg" | "image/png" | "application/pdf";
                            sizeBytes: number;
                            receiptId: string;
                        };
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads/{receiptId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Fetch a receipt or a chat image. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    receiptId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The file. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "image/jpeg": string;
                        "image/png": string;
                        "application/pdf": string;
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads/{receiptId}/reading": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Propose the date, total and shop of an uploaded receipt. Stores nothing. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    receiptId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            date: (string & (unknown & unknown)) | null;
                            totalCents: number | null;
                            shop: string | null;
                        };
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chat/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Her chat thread. */
        get: {
            parameters: {
                query?: {
                    /** @description Only messages with a higher sequence. */
                    after?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @description Oldest first. */
                            messages: {
                                id: string;
                                threadId: string;
                                /** @description Its place in the thread, from 1 and without gaps. */
                                sequence: number;
                                /** @enum {string} */
                                sender: "user" | "agent";
                                body: string;
                                /** @description The id of an uploaded image. */
                                attachmentKey: string | null;
                                /** Format: date-time */
                                sentAt: string;
                            }[];
                            hasMore: boolean;
                            /** @description The last message that she has seen, on any device. */
                            readSequence: number;
                            awaitsReply: boolean;
                        };
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /** Send a message, with at most one uploaded image. Sending an id again returns the stored message. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        body: string;
                        attachmentKey?: string | null;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            id: string;
                            threadId: string;
                            /** @description Its place in the thread, from 1 and without gaps. */
                            sequence: number;
                            /** @enum {string} */
                            sender: "user" | "agent";
                            body: string;
                            /** @description The id of an uploaded image. */
                            attachmentKey: string | null;
                            /** Format: date-time */
                            sentAt: string;
                        };
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chat/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Note that she has seen the messages up to this one. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        sequence: number;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {boolean} */
                            read: true;
                        };
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support/threads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The inbox: unanswered threads first, the longest wait on top. */
        get: {
            parameters: {
                query?: {
                    /** @description Part of an address. */
                    search?: string;
                    offset?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            threads: {
                                id: string;
                                email: string;
                                /** @description Null once it is answered. */
                                waitingSince: string | null;
                                lastMessage: {
                                    id: string;
                                    threadId: string;
                                    /** @description Its place in the thread, from 1 and without gaps. */
                                    sequence: number;
                                    /** @enum {string} */
                                    sender: "user" | "agent";
                                    body: string;
                                    /** @description The id of an uploaded image. */
                                    attachmentKey: string | null;
                                    /** Format: date-time */
                                    sentAt: string;
                                };
                            }[];
                            hasMore: boolean;
                        };
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support/threads/{threadId}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The messages of a thread. */
        get: {
            parameters: {
                query?: {
                    /** @description Only messages with a higher sequence. */
                    after?: number;
                };
                header?: never;
                path: {
                    threadId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @description Oldest first. */
                            messages: {
                                id: string;
                                threadId: string;
                                /** @description Its place in the thread, from 1 and without gaps. */
                                sequence: number;
                                /** @enum {string} */
                                sender: "user" | "agent";
                                body: string;
                                /** @description The id of an uploaded image. */
                                attachmentKey: string | null;
                                /** Format: date-time */
                                sentAt: string;
                            }[];
                            hasMore: boolean;
                            /** @description The last message that she has seen, on any device. */
                            readSequence: number;
                            awaitsReply: boolean;
                            email: string;
                        };
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /** Reply. Safe to repeat. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    threadId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        body: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            id: string;
                            threadId: string;
                            /** @description Its place in the thread, from 1 and without gaps. */
                            sequence: number;
                            /** @enum {string} */
                            sender: "user" | "agent";
                            body: string;
                            /** @description The id of an uploaded image. */
                            attachmentKey: string | null;
                            /** Format: date-time */
                            sentAt: string;
                        };
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support/threads/{threadId}/settle": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Count a thread as answered without replying, unless she has written since this message. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    threadId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        sequence: number;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            id: string;
                            email: string;
                            /** @description Null once it is answered. */
                            waitingSince: string | null;
                            lastMessage: {
                                id: string;
                                threadId: string;
                                /** @description Its place in the thread, from 1 and without gaps. */
                                sequence: number;
                                /** @enum {string} */
                                sender: "user" | "agent";
                                body: string;
                                /** @description The id of an uploaded image. */
                                attachmentKey: string | null;
                                /** Format: date-time */
                                sentAt: string;
                            };
                        };
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support/threads/{threadId}/messages/{messageId}/image": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The image that she sent with a message. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    threadId: string;
                    messageId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Delete her records, files, chat and sessions. From then on her tokens answer account-deleted. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {boolean} */
                            deleted: true;
                        };
                    };
                };
                /** @description A refusal or a fault. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        "record.profile": {
            id: string;
            /** @enum {string} */
            kind: "profile";
            userId: string;
            displayName: string;
            taxYear: number;
            defaultRateCents: number;
            /** Format: email */
            accountantEmail?: string;
            taxNumber?: string;
            chamberOfCommerceNumber?: string;
            address?: string;
            iban?: string;
            /** Format: date-time */
            createdAt: string;
        };
        "record.receipt": {
            id: string;
            /** @enum {string} */
            kind: "receipt";
            /** Format: date */
            date: string & (unknown & unknown);
            undated?: boolean;
            /** @enum {string} */
            mimeType: "image/jpeg" | "image/png" | "application/pdf";
            sizeBytes: number;
            amountCents?: number;
            shop?: string;
            linkedId?: string;
        };
        "record.calendarEvent": {
            id: string;
            /** @enum {string} */
            kind: "calendarEvent";
            /** @enum {string} */
            type: "care" | "appointment" | "deadline" | "holiday";
            title: string;
            /** Format: date */
            date: string & (unknown & unknown);
            /** Format: date */
            endDate: string & (unknown & unknown);
            times?: {
                start: string;
                end: string;
            };
            childId?: string;
        };
        "record.child": {
            id: string;
            /** @enum {string} */
            kind: "child";
            name: string;
            /** Format: date */
            birthDate: string & (unknown & unknown);
            parentName?: string;
            placementNo?: string;
            bureau?: string;
            rateCents: number;
            rateChanges?: {
                /** Format: date */
                from: string & (unknown & unknown);
                rateCents: number;
            }[];
            schedules?: {
                /** Format: date */
                from: string & (unknown & unknown);
                slots: {
                    weekday: number;
                    /** @enum {string} */
                    weeks: "every" | "odd" | "even";
                    start: string;
                    end: string;
                }[];
            }[];
            contracts?: {
                /** Format: date */
                from: string & (unknown & unknown);
                fixedMonthlyMinutes?: number;
                paysSickDays: boolean;
                paysDaysOff: boolean;
                paysOwnHolidays: boolean;
                surcharge?: {
                    centsPerHour: number;
                    opensAt: string;
                    closesAt: string;
                    allWeekend: boolean;
                };
            }[];
            /** Format: date */
            startDate: string & (unknown & unknown);
            /** Format: date */
            endDate?: string & (unknown & unknown);
            archived: boolean;
        };
        "record.hourEntry": {
            id: string;
            /** @enum {string} */
            kind: "hourEntry";
            childId: string;
            /** Format: date */
            date: string & (unknown & unknown);
            start: string;
            end: string;
            minutes: number;
            rateCents: number;
            amountCents: number;
            surchargeCents?: number;
            /** @enum {string} */
            absence?: "sick" | "absent" | "own-holiday";
            note?: string;
        };
        "record.movedEntry": {
            id: string;
            /** @enum {string} */
            kind: "movedEntry";
            entryId: string;
            /** Format: date */
            date: string & (unknown & unknown);
        };
        "record.otherWork": {
            id: string;
            /** @enum {string} */
            kind: "otherWork";
            /** Format: date */
            date: string & (unknown & unknown);
            /** @enum {string} */
            activity: "preparation" | "cleaning" | "shopping" | "bookkeeping" | "course" | "intake";
            minutes: number;
            note?: string;
        };
        "record.ownChild": {
            id: string;
            /** @enum {string} */
            kind: "ownChild";
            /** Format: date */
            birthDate: string & (unknown & unknown);
        };
        "record.income": {
            id: string;
            /** @enum {string} */
            kind: "income";
            /** Format: date */
            date: string & (unknown & unknown);
            categoryId: string;
            description: string;
            counterparty?: string;
            bankRow?: {
                id: string;
                /** Format: date */
                date: string & (unknown & unknown);
                amountCents: number;
                account: string;
                party: string;
                always?: boolean;
            };
            amountCents: number;
            expected?: boolean;
            fromHours?: {
                childId: string;
                month: string;
                entries: {
                    id: string;
                    amountCents: number;
                    span?: {
                        /** Format: date */
                        date: string & (unknown & unknown);
                        start: string;
                        end: string;
                    };
                }[];
            };
        };
        "record.expense": {
            id: string;
            /** @enum {string} */
            kind: "expense";
            /** Format: date */
            date: string & (unknown & unknown);
            categoryId: string;
            description: string;
            counterparty?: string;
            bankRow?: {
                id: string;
                /** Format: date */
                date: string & (unknown & unknown);
                amountCents: number;
                account: string;
                party: string;
                always?: boolean;
            };
            amountCents: number;
            withoutVat?: {
                amountCents: number;
                /** @enum {number} */
                vatPct: 21 | 9 | 0;
            };
            businessSharePct: number;
            asset?: {
                yearsOfUse: number;
                residualCents: number;
                isCarOrHome?: boolean;
                disposal?: {
                    /** Format: date */
                    date: string & (unknown & unknown);
                    proceedsCents: number;
                };
            };
        };
        "record.recurringCost": {
            id: string;
            /** @enum {string} */
            kind: "recurringCost";
            categoryId: string;
            description: string;
            counterparty?: string;
            amountCents: number;
            businessSharePct: number;
            /** @enum {number} */
            everyMonths: 1 | 3 | 12;
            /** Format: date */
            firstDate: string & (unknown & unknown);
            /** Format: date */
            handledThrough: string & (unknown & unknown);
        };
        "record.category": {
            id: string;
            /** @enum {string} */
            kind: "category";
            name?: string;
            /** @enum {string} */
            side: "income" | "expense";
            /** @enum {string} */
            deductibility: "full" | "limited" | "none";
            archived: boolean;
        };
        "record.trip": {
            id: string;
            /** @enum {string} */
            kind: "trip";
            /** Format: date */
            date: string & (unknown & unknown);
            from: string;
            to: string;
            purpose: string;
            km: number;
            returnTrip: boolean;
            totalKm: number;
            rateCents: number;
            deductibleCents: number;
        };
        "record.situation": {
            id: string;
            /** @enum {string} */
            kind: "situation";
            year: number;
            /** @enum {string} */
            status: "entrepreneur" | "other-work";
            meetsHoursCriterion: boolean;
            isStarter: boolean;
            wagesCents: number;
            pensionCents: number;
            aowAge: boolean;
            combinationCredit: boolean;
            mileageRateCents?: number;
        };
        "record.deductionChoice": {
            id: string;
            /** @enum {string} */
            kind: "deductionChoice";
            year: number;
            code: string;
            enabled: boolean;
        };
        "record.expectedProfit": {
            id: string;
            /** @enum {string} */
            kind: "expectedProfit";
            year: number;
            profitCents: number;
        };
        "record.reserveEntry": {
            id: string;
            /** @enum {string} */
            kind: "reserveEntry";
            year: number;
            /** Format: date */
            movedOn: string & (unknown & unknown);
            /** @enum {string} */
            type: "set-aside" | "taken-out" | "prepaid-income-tax" | "prepaid-zvw";
            amountCents: number;
            note?: string;
        };
        "record.annualStatement": {
            id: string;
            /** @enum {string} */
            kind: "annualStatement";
            year: number;
            bureau: string;
            amountCents: number;
            monthsCents?: number[];
        };
        "record.acceptedFinding": {
            id: string;
            /** @enum {string} */
            kind: "acceptedFinding";
            year: number;
            key: string;
        };
        "record.yearClosing": {
            id: string;
            /** @enum {string} */
            kind: "yearClosing";
            year: number;
            /** Format: date */
            closedOn: string & (unknown & unknown);
            deductibility?: {
                [key: string]: "full" | "limited" | "none";
            };
            figures?: {
                profitCents: number;
                taxCents: number;
            };
        };
        "record.exportJob": {
            id: string;
            /** @enum {string} */
            kind: "exportJob";
            year: number;
            /** Format: date-time */
            createdAt: string;
            files: string[];
            /** @enum {string} */
            state: "building" | "ready" | "shared" | "failed";
        };
        "record.invoice": {
            id: string;
            /** @enum {string} */
            kind: "invoice";
            /** Format: date */
            issuedOn: string & (unknown & unknown);
            /** Format: date */
            dueOn: string & (unknown & unknown);
            sequence: number;
            childId: string;
            childName: string;
            month: string;
            from: {
                name: string;
                address: string;
                iban: string;
                chamberOfCommerceNumber?: string;
            };
            to: {
                name: string;
                address: string;
            };
            lines: {
                /** @enum {string} */
                type: "fixed-hours" | "care" | "paid-absence" | "surcharge";
                hours?: {
                    minutes: number;
                    rateCents: number;
                };
                amountCents: number;
            }[];
            replacesId?: string;
        };
        ProblemInput: {
            type: string;
            title: string;
            status: number;
            /** @description A sentence in the language of Accept-Language, Dutch or English. */
            detail: string;
            /** @description Stable, for programs. */
            code: string;
            /** @description The part of the request that is at fault. */
            field?: string;
        };
        Problem: {
            type: string;
            title: string;
            status: number;
            /** @description A sentence in the language of Accept-Language, Dutch or English. */
            detail: string;
            /** @description Stable, for programs. */
            code: string;
            /** @description The part of the request that is at fault. */
            field?: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
