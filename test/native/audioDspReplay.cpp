// Executes the messages on standard input, each after its uint32 length, and prints the results.
#include <cstdio>
#include <stdexcept>
#include <vector>

#include "../../modules/audio-dsp/cpp/api/Library.hpp"

void sixteens::throwArgumentError(const std::string& message) {
  throw std::invalid_argument(message);
}

int main() {
  sixteens::Library library;
  uint32_t byteCount = 0;
  while (std::fread(&byteCount, sizeof byteCount, 1, stdin) == 1) {
    std::vector<uint8_t> message(byteCount);
    if (std::fread(message.data(), byteCount, 1, stdin) != 1) return 1;
    std::printf("%.17g\n", library.callFunction(message));
  }
}
