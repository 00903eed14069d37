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
        fixtureName: String,
        commandId: Any? = commands.lastOrNull()?.get("commandId"),
    ) {
        session.receiveReply(decodeReply(REPLIES.getValue(fixtureName) + ("commandId" to commandId)))
    }

    fun advanceSeconds(durationSec: Int) = repeat(durationSec) { session.advanceSecond() }
}

private fun runSessionTest(
    name: String,
    initialFixture: String? = "running",
    body: SessionHarness.() -> Unit,
) {
    runTest(name) {
        val harness = SessionHarness()
        if (initialFixture != null) harness.receiveFixture(initialFixture)
        harness.body()
    }
}

fun runWatchSessionTests() {
    runLinkTests()
    runCommandTests()
    runResetTests()
}

private fun runLinkTests() {
    runSessionTest("is connecting until the first reply", initialFixture = null) {
        assertEquals(Status.CONNECTING, session.status)
    }

    runSessionTest("polls once per second") {
        advanceSeconds(5)
        assertEquals(List(5) { REQUESTS["poll"] }, requests)
    }

    for ((elapsedSec, expectedStatus) in listOf(2 to Status.LOGGING, 3 to Status.NOT_REACHABLE)) {
        runSessionTest("shows $expectedStatus after $elapsedSec s without a reply") {
            advanceSeconds(elapsedSec)
            assertEquals(expectedStatus, session.status)
        }
    }

    runSessionTest("sends no command while the phone is not reachable") {
        advanceSeconds(3)
        session.pressButton(Action.STOP)
        assertEquals(emptyList(), sentActions)
    }

    val statusByFixture = mapOf("appNotRunning" to Status.NEEDS_APP, "unsupportedVersion" to Status.NEEDS_UPDATE)
    for ((fixtureName, expectedStatus) in statusByFixture) {
        runSessionTest("shows $expectedStatus after the $fixtureName fixture") {
            receiveFixture(fixtureName)
            assertEquals(expectedStatus, session.status)
        }
    }
}

private fun runCommandTests() {
    runSessionTest("enables only Start before the first trip", initialFixture = "idle") {
        assertEquals(listOf(Action.START), enabledActions)
    }

    runSessionTest("leaves the status unchanged until a command's reply") {
        session.pressButton(Action.PAUSE)
        assertEquals(Status.LOGGING, session.status)
    }

    runSessionTest("enables Resume once Pause is applied") {
        session.pressButton(Action.PAUSE)
        receiveFixture("applied")
        assertEquals(listOf(Action.STOP, Action.RESUME, Action.RESET), enabledActions)
    }

    runSessionTest("sends one command for a double tap") {
        repeat(2) { session.pressButton(Action.STOP) }
        assertEquals(listOf("stop"), sentActions)
    }

    runSessionTest("ignores a result with another commandId") {
        session.pressButton(Action.PAUSE)
        receiveFixture("applied", commandId = "earlier")
        assertEquals(emptyList(), enabledActions)
    }

    runSessionTest("times out a command that has no result after 3 s") {
        session.pressButton(Action.STOP)
        advanceSeconds(3)
        receiveFixture("running")
        assertEquals(Status.COMMAND_FAILED, session.status)
    }

    runSessionTest("does not retry a command after its timeout") {
        session.pressButton(Action.STOP)
        advanceSeconds(60)
        receiveFixture("running")
        assertEquals(listOf("stop"), sentActions)
    }

    for ((elapsedSec, expectedStatus) in listOf(5 to Status.COMMAND_FAILED, 6 to Status.LOGGING)) {
        runSessionTest("shows $expectedStatus $elapsedSec s after a stale command") {
            session.pressButton(Action.STOP)
            receiveFixture("stale")
            advanceSeconds(elapsedSec)
            receiveFixture("running")
            assertEquals(expectedStatus, session.status)
        }
    }

    runSessionTest("retains NEEDS_APP across polls after a rejected Start", initialFixture = "idle") {
        session.pressButton(Action.START)
        receiveFixture("needsApp")
        receiveFixture("idle")
        assertEquals(Status.NEEDS_APP, session.status)
    }
}

private fun runResetTests() {
    runSessionTest("ignores a confirmation of Reset after its cancellation") {
        session.pressButton(Action.RESET)
        session.cancelReset()
        session.confirmReset()
        assertEquals(emptyList(), sentActions)
    }

    runSessionTest("sends Reset for an active trip when confirmed") {
        session.pressButton(Action.RESET)
        receiveFixture("running")
        session.confirmReset()
        assertEquals(listOf("reset"), sentActions)
    }

    runSessionTest("sends Reset for a stopped trip without confirmation", initialFixture = "idle") {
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
