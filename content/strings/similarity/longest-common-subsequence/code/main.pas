// Najdłuższy wspólny podciąg dwóch napisów (przerwy są dozwolone).
// Wejście: dwa wiersze, a i b.
// Wyjście: długość podciągu, a pod nią sam podciąg.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

function FindLcs(const A, B: string): string;
var
  // Lengths[I, J] to wynik dla prefiksów A[1..I] oraz B[1..J].
  Lengths: array of array of Integer = nil;
  I, J: Integer;
begin
  SetLength(Lengths, Length(A) + 1, Length(B) + 1);
  for I := 1 to Length(A) do
    for J := 1 to Length(B) do
      if A[I] = B[J] then
        Lengths[I, J] := Lengths[I - 1, J - 1] + 1
      else
        Lengths[I, J] := Max(Lengths[I - 1, J], Lengths[I, J - 1]);

  I := Length(A);
  J := Length(B);
  Result := StringOfChar(' ', Lengths[I, J]);
  while (I > 0) and (J > 0) do
    if A[I] = B[J] then
    begin
      // Wartość pola mówi, który z kolei jest to znak podciągu.
      Result[Lengths[I, J]] := A[I];
      Dec(I);
      Dec(J);
    end
    else if Lengths[I - 1, J] >= Lengths[I, J - 1] then
      Dec(I)
    else
      Dec(J);
end;

var
  A, B, Subsequence: string;
begin
  ReadLn(A);
  ReadLn(B);
  Subsequence := FindLcs(A, B);
  WriteLn(Length(Subsequence));
  WriteLn(Subsequence);
end.
