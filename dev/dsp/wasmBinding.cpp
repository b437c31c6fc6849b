#include <vector>

#include "../../modules/audio-dsp/cpp/api/Library.hpp"

static sixteens::Library library;
static std::vector<uint8_t> messageMemory;

[[noreturn, clang::import_name("throwError")]] void throwError(const char* text, size_t length);

void sixteens::throwArgumentError(const std::string& message) {
  throwError(message.data(), message.size());
}

[[clang::export_name("reserveMessageMemory")]] uint8_t* reserveMessageMemory(size_t byteCount) {
  if (messageMemory.size() < byteCount) messageMemory.resize(byteCount);
  return messageMemory.data();
}

[[clang::export_name("callFunction")]] double callFunction() {
  return library.callFunction({messageMemory.data(), messageMemory.size()});
}
