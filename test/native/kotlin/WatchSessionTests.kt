import app.taival.wear.session.Action
import app.taival.wear.session.Message
import app.taival.wear.session.Reply
import app.taival.wear.session.Status
import app.taival.wear.session.WatchSession
import app.taival.wear.session.decodeReply

private class SessionHarness {
    val requests = mutableListOf<Message>()
    val session = WatchSession { requests.add(it) }

    val commands get() = requests.filter { it["type"] == "command" }
    val sentActions get() = commands.map { it["action"] }
    val enabledActions get() = Action.entries.filter(session::isActionEnabled)

    fun receiveFixture(
        name: String,
        commandId: Any? = commands.lastOrNull()?.get("commandId"),
    ) {
        session.receiveReply(decodeReply(REPLIES.getValue(name) + ("commandId" to commandId)))
    }

    fun advanceSeconds(count: Int) = repeat(count) { session.advanceSecond() }
}

private fun runSessionTest(
    name: String,
    firstReply: String? = "running",
    body: SessionHarness.() -> Unit,
) {
    runTest(name) {
        val harness = SessionHarness()
        if (firstReply != null) harness.receiveFixture(firstReply)
        harness.body()
    }
}

fun runWatchSessionTests() {
    runLinkTests()
    runCommandTests()
    runResetTests()
}

private fun runLinkTests() {
    runSessionTest("is connecting until the first reply", firstReply = null) {
        assertEquals(Status.CONNECTING, session.status)
    }

    runSessionTest("polls once per second") {
        advanceSeconds(5)
        assertEquals(List(5) { REQUESTS["poll"] }, requests)
    }

    for ((seconds, status) in listOf(2 to Status.LOGGING, 3 to Status.NOT_REACHABLE)) {
        runSessionTest("shows $status after $seconds s without a reply") {
            advanceSeconds(seconds)
            assertEquals(status, session.status)
        }
    }

    runSessionTest("sends no command while the phone is not reachable") {
        advanceSeconds(3)
        session.pressButton(Action.STOP)
        assertEquals(emptyList(), sentActions)
    }

    for ((reply, status) in listOf("appNotRunning" to Status.NEEDS_APP, "unsupportedVersion" to Status.NEEDS_UPDATE)) {
        runSessionTest("shows $status after the $reply fixture") {
            receiveFixture(reply)
            assertEquals(status, session.status)
        }
    }
}

private fun runCommandTests() {
    runSessionTest("offers only Start before the first trip", firstReply = "idle") {
        assertEquals(listOf(Action.START), enabledActions)
    }

    runSessionTest("keeps showing the phone's state until the phone replies") {
        session.pressButton(Action.PAUSE)
        assertEquals(Status.LOGGING, session.status)
    }

    runSessionTest("offers Resume once Pause is applied") {
        session.pressButton(Action.PAUSE)
        receiveFixture("applied")
        assertEquals(listOf(Action.STOP, Action.RESUME, Action.RESET), enabledActions)
    }

    runSessionTest("sends one command for a double tap") {
        repeat(2) { session.pressButton(Action.STOP) }
        assertEquals(listOf("stop"), sentActions)
    }

    runSessionTest("keeps waiting when another command's result arrives") {
        session.pressButton(Action.PAUSE)
        receiveFixture("applied", commandId = "earlier")
        assertEquals(emptyList(), enabledActions)
    }

    runSessionTest("reports a command that has no result after 3 s") {
        session.pressButton(Action.STOP)
        advanceSeconds(3)
        receiveFixture("running")
        assertEquals(Status.COMMAND_FAILED, session.status)
    }

    runSessionTest("does not repeat a lost command") {
        session.pressButton(Action.STOP)
        advanceSeconds(60)
        receiveFixture("running")
        assertEquals(listOf("stop"), sentActions)
    }

    for ((seconds, status) in listOf(5 to Status.COMMAND_FAILED, 6 to Status.LOGGING)) {
        runSessionTest("shows $status $seconds s after a stale command") {
            session.pressButton(Action.STOP)
            receiveFixture("stale")
            advanceSeconds(seconds)
            receiveFixture("running")
            assertEquals(status, session.status)
        }
    }

    runSessionTest("keeps asking for the app after a refused Start", firstReply = "idle") {
        session.pressButton(Action.START)
        receiveFixture("needsApp")
        receiveFixture("idle")
        assertEquals(Status.NEEDS_APP, session.status)
    }
}

private fun runResetTests() {
    runSessionTest("sends no Reset for an active trip when cancelled") {
        session.pressButton(Action.RESET)
        session.cancelReset()
        assertEquals(emptyList(), sentActions)
    }

    runSessionTest("sends Reset for an active trip when confirmed") {
        session.pressButton(Action.RESET)
        receiveFixture("running")
        session.confirmReset()
        assertEquals(listOf("reset"), sentActions)
    }

    runSessionTest("sends Reset for a stopped trip at once", firstReply = "idle") {
        session.receiveReply(Reply.Poll(checkNotNull(session.snapshot).copy(canReset = true)))
        session.pressButton(Action.RESET)
        assertEquals(listOf("reset"), sentActions)
    }

    runSessionTest("does not apply a confirmation to a later trip") {
        session.pressButton(Action.RESET)
        session.receiveReply(Reply.Poll(checkNotNull(session.snapshot).copy(tripEpoch = "later")))
        session.confirmReset()
        assertEquals(emptyList(), sentActions)
    }
}
