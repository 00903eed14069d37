import app.taival.wear.session.Action
import app.taival.wear.session.CommandResult
import app.taival.wear.session.Measurement
import app.taival.wear.session.Reply
import app.taival.wear.session.Snapshot
import app.taival.wear.session.Status
import app.taival.wear.session.TripState
import app.taival.wear.session.decodeReply
import app.taival.wear.session.encodeCommand
import app.taival.wear.session.encodePoll

private const val COMMAND_ID = "d2a8c1f4-93e7-4b60-8f15-6a7b0c3e9d21"

private val RUNNING_SNAPSHOT =
    Snapshot(
        tripEpoch = "7c0e6f0a-5b1d-4c59-9a43-2f6d8b1e0c37",
        phoneTimeMs = 2_592_000_000,
        tripState = TripState.RUNNING,
        status = Status.LOGGING,
        canReset = true,
        speed = Measurement("5.0", "km/h"),
        distance = Measurement("0.10", "km"),
        course = Measurement("0°", ""),
        altitude = Measurement("2,108", "m"),
    )

private fun decodeChangedSnapshot(change: Pair<String, Any?>): Reply {
    val reply = REPLIES.getValue("running")
    return decodeReply(reply + ("snapshot" to (reply["snapshot"] as Map<*, *>) + change))
}

fun runMessageCodecTests() {
    runTest("encodes the poll fixture") {
        assertEquals(REQUESTS["poll"], encodePoll())
    }

    for (action in Action.entries) {
        runTest("encodes the ${action.wireName} fixture") {
            assertEquals(REQUESTS[action.wireName], encodeCommand(COMMAND_ID, action, RUNNING_SNAPSHOT))
        }
    }

    runTest("decodes every field of the running fixture") {
        assertEquals(Reply.Poll(RUNNING_SNAPSHOT), decodeReply(REPLIES.getValue("running")))
    }

    for (result in CommandResult.entries) {
        runTest("decodes the ${result.wireName} fixture") {
            val reply = decodeReply(REPLIES.getValue(result.wireName)) as Reply.Command

            assertEquals(COMMAND_ID to result, reply.commandId to reply.result)
        }
    }

    runTest("decodes the appNotRunning fixture") {
        assertEquals(Reply.AppNotRunning, decodeReply(REPLIES.getValue("appNotRunning")))
    }

    for (name in listOf("malformed", "unsupportedVersion")) {
        runTest("decodes the $name fixture as incompatible") {
            assertEquals(Reply.Incompatible, decodeReply(REPLIES.getValue(name)))
        }
    }

    runTest("decodes a phoneTimeMs that was parsed as an Int") {
        assertEquals(Reply.Poll(RUNNING_SNAPSHOT.copy(phoneTimeMs = 5)), decodeChangedSnapshot("phoneTimeMs" to 5))
    }

    runTest("rejects another protocolVersion") {
        assertEquals(Reply.Incompatible, decodeReply(REPLIES.getValue("running") + ("protocolVersion" to 2)))
    }

    for (change in listOf("status" to null, "tripState" to "flying", "speed" to 5)) {
        runTest("rejects a snapshot with $change") {
            assertEquals(Reply.Incompatible, decodeChangedSnapshot(change))
        }
    }
}
