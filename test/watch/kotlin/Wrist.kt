// Stands where the Compose shell does: a command comes in on each line, and the face goes out.
import golf.parlark.wear.core.Caddie
import golf.parlark.wear.core.Courier
import golf.parlark.wear.core.Fix
import golf.parlark.wear.core.Shelf
import golf.parlark.wear.core.gson
import java.io.File

private data class Command(
    val name: String,
    val clock: Long,
    val text: String,
    val step: Int,
    val isOn: Boolean,
    val fix: Fix?,
    val tee: Int,
    val routing: Int,
)

private val input = System.`in`.bufferedReader()

private fun say(vararg output: Pair<String, Any>) {
    System.out.write("${gson.toJson(output.toMap())}\n".toByteArray())
    System.out.flush()
}

private fun askPhone(request: String): String? {
    say("toPhone" to request)
    return input.readLine()?.ifEmpty { null }
}

fun main() {
    var clock = 0L
    lateinit var caddie: Caddie
    lateinit var courier: Courier
    while (true) {
        val command = gson.fromJson(input.readLine() ?: return, Command::class.java)
        clock = command.clock
        when (command.name) {
            "open" -> {
                caddie = Caddie(Shelf(File(command.text)), { clock })
                courier = Courier(caddie, "Test watch", ::askPhone)
            }
            "locate" -> caddie.locate(command.fix)
            "denyLocation" -> caddie.setLocationDenied(command.isOn)
            "changeHole" -> caddie.changeHole(command.step)
            "pause" -> caddie.setPaused(command.isOn)
            "start" -> {
                val course = caddie.courses.first { it.name == command.text }
                caddie.start(course, course.tees[command.tee], course.routings[command.routing])
            }
            "beginScore" -> caddie.beginScore()
            "stepStrokes" -> caddie.stepStrokes(command.step)
            "stepPutts" -> caddie.stepPutts(command.step)
            "cancelScore" -> caddie.cancelScore()
            "saveScore" -> caddie.saveScore()
            "markShot" -> caddie.markShot(command.text)
            "finish" -> caddie.finish()
            "published" -> caddie.takePublished(command.text)
            "tick" -> courier.tick()
            "sync" -> courier.sync()
            else -> error("There is no command called ${command.name}.")
        }
        say("face" to caddie.face, "courses" to caddie.face.courses.map { it.name })
    }
}
