import app.sixteens.recordingbubble.core.AudioInput
import app.sixteens.recordingbubble.core.BubbleHost
import app.sixteens.recordingbubble.core.BubbleState
import app.sixteens.recordingbubble.core.BubbleStateMachine
import app.sixteens.recordingbubble.core.IdeaAllowance
import app.sixteens.recordingbubble.core.SAMPLE_RATE
import app.sixteens.recordingbubble.core.TakeOutcome
import java.io.File
import kotlin.math.PI
import kotlin.math.sin

private const val START_TIME_MS = 1_800_000_000_000
private const val TRIAL_END_MS = START_TIME_MS + 60_000
private const val BUFFER_FRAME_COUNT = SAMPLE_RATE / 10

/**
 * Runs commands against the state machine and prints each effect. It has one thread: during a take,
 * each read of the microphone runs the next command.
 */
private class BubbleDriver(
  override val takeDirectory: File,
  private val commands: Iterator<String>
) : BubbleHost, AudioInput {
  private var timeMs = START_TIME_MS
  private var freeBytes = Long.MAX_VALUE
  private var hasMicrophone = true
  private var pendingTask: (() -> Unit)? = null
  private val stateMachine = BubbleStateMachine { timeMs++ }

  fun runCommands() {
    stateMachine.allowance = IdeaAllowance(freeIdeaCount = 1, unlimitedUntilMs = TRIAL_END_MS)
    stateMachine.onTakeEnded = { println("takeEnded") }
    stateMachine.attachHost(this)
    while (commands.hasNext()) {
      runCommand(commands.next())
      pendingTask?.invoke()
      pendingTask = null
    }
  }

  override fun readBuffer(): FloatArray? = when (val command = commands.next()) {
    "readSine" -> FloatArray(BUFFER_FRAME_COUNT) { sin(2 * PI * it / 90).toFloat() / 2 }
    "readInvalid" -> FloatArray(BUFFER_FRAME_COUNT) { floatArrayOf(2f, -2f, Float.NaN)[it % 3] }
    else -> {
      runCommand(command)
      if (hasMicrophone) FloatArray(0) else null
    }
  }

  override fun openInput(): AudioInput? = takeIf { hasMicrophone }

  override fun close() = println("microphoneClosed")

  override fun getAvailableBytes(): Long = freeBytes

  override fun renderState(state: BubbleState) = println(state)

  override fun showOutcome(outcome: TakeOutcome) = println(outcome)

  override fun runInBackground(task: () -> TakeOutcome, onResult: (TakeOutcome) -> Unit) {
    pendingTask = { onResult(task()) }
  }

  private fun runCommand(command: String) {
    when (command) {
      "tap" -> stateMachine.handleTap()
      "suspend" -> stateMachine.setSuspended(true) { println("suspendCompleted") }
      "resume" -> stateMachine.setSuspended(false) {}
      "hide" -> stateMachine.detachHost()
      "printActiveTake" -> println("active:${stateMachine.activeTakeName}")
      "endTrial" -> timeMs = TRIAL_END_MS
      "fillStorage" -> freeBytes = 0
      "loseMicrophone" -> hasMicrophone = false
      "kill" -> Runtime.getRuntime().halt(0)
      else -> error("command ($command) is unknown")
    }
  }
}

/** The arguments are the take directory, then the commands. */
fun main(args: Array<String>) = BubbleDriver(File(args[0]), args.drop(1).iterator()).runCommands()
