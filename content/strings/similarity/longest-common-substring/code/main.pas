// Najdłuższe wspólne podsłowo, czyli spójny fragment obu napisów.
// Wejście: dwa wiersze, a i b.
// Wyjście: długość podsłowa, a pod nią samo podsłowo.
program Main;

{$mode objfpc}{$H+}

function FindLongestCommonSubstring(const A, B: string): string;
var
  // SuffixLengths[J] to długość wspólnego sufiksu A[1..I] oraz B[1..J].
  SuffixLengths: array of Integer = nil;
  BestLength: Integer = 0;
  BestEnd: Integer = 0;
  I, J: Integer;
begin
  SetLength(SuffixLengths, Length(B) + 1);
  for I := 1 to Length(A) do
    // Malejąco, bo pole J - 1 musi pochodzić z poprzedniego wiersza.
    for J := Length(B) downto 1 do
    begin
      if A[I] = B[J] then
        SuffixLengths[J] := SuffixLengths[J - 1] + 1
      else
        SuffixLengths[J] := 0;
      if SuffixLengths[J] > BestLength then
      begin
        BestLength := SuffixLengths[J];
        BestEnd := I;
      end;
    end;
  Result := Copy(A, BestEnd - BestLength + 1, BestLength);
end;

var
  A, B, Substring: string;
begin
  ReadLn(A);
  ReadLn(B);
  Substring := FindLongestCommonSubstring(A, B);
  WriteLn(Length(Substring));
  WriteLn(Substring);
end.
