#include <vector>

#include "../../modules/audio-dsp/cpp/api/Library.hpp"

using sixteens::Bytes;

static sixteens::Library library;
/** Holds the arguments of one call. */
static std::vector<uint8_t> argumentMemory;

[[noreturn, clang::import_name("throwError")]] void throwError(const char* text, size_t length);

void sixteens::throwArgumentError(const std::string& message) {
  throwError(message.data(), message.size());
}

[[clang::export_name("reserveArgumentMemory")]] uint8_t* reserveArgumentMemory(size_t byteCount) {
  if (argumentMemory.size() < byteCount) argumentMemory.resize(byteCount);
  return argumentMemory.data();
}

/** `table` holds an address and a byte count for the name, numbers, each input and each output. */
[[clang::export_name("callFunction")]] double callFunction(const uintptr_t* table,
                                                           size_t inputCount, size_t outputCount) {
  std::vector<Bytes> buffers;
  for (size_t index = 0; index < 2 + inputCount + outputCount; index++) {
    buffers.emplace_back(reinterpret_cast<uint8_t*>(table[2 * index]), table[2 * index + 1]);
  }
  const Bytes name = buffers[0];
  const Bytes numbers = buffers[1];
  return library.callFunction(
      {reinterpret_cast<char*>(name.data()), name.size()},
      {.numbers = {reinterpret_cast<double*>(numbers.data()), numbers.size() / sizeof(double)},
       .inputs = {buffers.data() + 2, inputCount},
       .outputs = {buffers.data() + 2 + inputCount, outputCount}});
}
