import app.taival.gzip.decompressGzip
import java.io.ByteArrayOutputStream
import java.util.zip.GZIPOutputStream

private const val MAX_BYTE_COUNT = 100_000
private val CONTENT = ByteArray(500) { (it * it).toByte() }

private fun compressBytes(bytes: ByteArray): ByteArray {
    val output = ByteArrayOutputStream()
    GZIPOutputStream(output).use { it.write(bytes) }
    return output.toByteArray()
}

private fun decompressOrNull(data: ByteArray) = runCatching { decompressGzip(data, MAX_BYTE_COUNT) }.getOrNull()

private fun flipBit(
    data: ByteArray,
    bitIndex: Int,
) = data.copyOf().also { it[bitIndex / 8] = (it[bitIndex / 8].toInt() xor (1 shl bitIndex % 8)).toByte() }

fun runGzipTests() {
    val data = compressBytes(CONTENT)

    runTest("decompressGzip returns the original bytes") {
        assertEquals(CONTENT.toList(), decompressOrNull(data)?.toList())
    }

    runTest("decompressGzip accepts an empty stream") {
        assertEquals(0, decompressOrNull(compressBytes(ByteArray(0)))?.size)
    }

    runTest("decompressGzip rejects data that is truncated at any length") {
        assertEquals(emptyList(), data.indices.filter { decompressOrNull(data.copyOf(it)) != null })
    }

    runTest("decompressGzip returns no wrong bytes after any single-bit error") {
        val results = (0 until data.size * 8).mapNotNull { decompressOrNull(flipBit(data, it)) }
        assertEquals(0, results.count { !it.contentEquals(CONTENT) })
    }

    runTest("decompressGzip checks the CRC-32 of a result of exactly maxByteCount bytes") {
        val largestData = compressBytes(ByteArray(MAX_BYTE_COUNT))
        val crcBitIndex = (largestData.size - 8) * 8
        assertEquals(null, decompressOrNull(flipBit(largestData, crcBitIndex)))
    }

    runTest("decompressGzip stops soon after maxByteCount") {
        val byteCount = decompressOrNull(compressBytes(ByteArray(100 * MAX_BYTE_COUNT)))?.size
        assertEquals(true, byteCount in MAX_BYTE_COUNT + 1..2 * MAX_BYTE_COUNT)
    }
}
