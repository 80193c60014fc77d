# Kodowanie długości serii (RLE): koduje napis i odtwarza go z kodu.
# Wejście: jeden wiersz znaków ASCII.
# Wyjście: pary (długość,znak), a pod nimi zdekodowany napis.

# Długość serii ma się zmieścić w jednym bajcie.
MAX_RUN_LENGTH = 255

def encode_run_length(text)
  runs = []
  run_start = 0
  while run_start < text.size
    symbol = text[run_start]
    limit = [text.size, run_start + MAX_RUN_LENGTH].min
    run_end = run_start + 1
    run_end += 1 while run_end < limit && text[run_end] == symbol
    runs << [run_end - run_start, symbol]
    # Znak, który nie wszedł do serii, rozpoczyna następną.
    run_start = run_end
  end
  runs
end

def decode_run_length(runs)
  runs.map { |count, symbol| symbol * count }.join
end

def main
  runs = encode_run_length($stdin.gets.to_s.chomp)
  puts runs.map { |count, symbol| "(#{count},#{symbol})" }.join(' ')
  puts decode_run_length(runs)
end

main if __FILE__ == $PROGRAM_NAME
