# Najdłuższy wspólny podciąg dwóch napisów (przerwy są dozwolone).
# Wejście: dwa wiersze, a i b.
# Wyjście: długość podciągu, a pod nią sam podciąg.

# Przyjmuje tablice dowolnych elementów: znaków, słów albo liczb.
def find_lcs(a, b)
  lengths = compute_lengths(a, b)
  subsequence = []
  i = a.size
  j = b.size
  while i.positive? && j.positive?
    if a[i - 1] == b[j - 1]
      subsequence.unshift(a[i - 1])
      i -= 1
      j -= 1
    elsif lengths[i - 1][j] >= lengths[i][j - 1]
      i -= 1
    else
      j -= 1
    end
  end
  subsequence
end

# Pole [i][j] to wynik dla prefiksów o długościach i oraz j.
def compute_lengths(a, b)
  lengths = Array.new(a.size + 1) { Array.new(b.size + 1, 0) }
  (1..a.size).each do |i|
    (1..b.size).each do |j|
      lengths[i][j] =
        if a[i - 1] == b[j - 1]
          lengths[i - 1][j - 1] + 1
        else
          [lengths[i - 1][j], lengths[i][j - 1]].max
        end
    end
  end
  lengths
end

def main
  a, b = Array.new(2) { $stdin.gets(chomp: true) || '' }
  subsequence = find_lcs(a.chars, b.chars)
  puts subsequence.size, subsequence.join
end

main if __FILE__ == $PROGRAM_NAME
