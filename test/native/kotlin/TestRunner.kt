/** Prints one line, which kotlin.test.ts reports as a test: the name, a tab and the outcome. */
fun runTest(
    name: String,
    body: () -> Unit,
) {
    println("$name\t${runCatching(body).exceptionOrNull() ?: "passed"}")
}

fun <Value> assertEquals(
    expected: Value,
    actual: Value,
) {
    check(expected == actual) { "expected $expected, received $actual" }
}

fun main() {
    runMessageCodecTests()
    runWatchSessionTests()
    runRequestDispatcherTests()
}
