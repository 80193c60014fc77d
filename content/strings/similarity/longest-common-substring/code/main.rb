# Najdłuższe wspólne podsłowo, czyli spójny fragment obu napisów.
# Wejście: dwa wiersze, a i b.
# Wyjście: długość podsłowa, a pod nią samo podsłowo.

def find_longest_common_substring(a, b)
  b_characters = b.chars
  # Pole j: długość wspólnego sufiksu prefiksów o długościach i oraz j.
  suffix_lengths = Array.new(b.size + 1, 0)
  best_length = best_end = 0
  a.each_char.with_index(1) do |character, i|
    # Malejąco, bo pole j - 1 musi pochodzić z poprzedniego wiersza.
    b.size.downto(1) do |j|
      length = character == b_characters[j - 1] ? suffix_lengths[j - 1] + 1 : 0
      suffix_lengths[j] = length
      next unless length > best_length

      best_length = length
      best_end = i
    end
  end
  a[best_end - best_length, best_length]
end

def main
  a, b = Array.new(2) { $stdin.gets(chomp: true) || '' }
  substring = find_longest_common_substring(a, b)
  puts substring.size, substring
end

main if __FILE__ == $PROGRAM_NAME
