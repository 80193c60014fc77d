// Generowanie kombinacji: wybiera k liczb spośród 1, ..., n na każdy sposób.
// Wejście: nieujemne liczby n i k.
// Wyjście: kombinacje w porządku leksykograficznym, a na końcu ich liczba.
program Main;

{$mode objfpc}{$H+}

// Zamienia kombinację na następną. Dla ostatniej zwraca fałsz.
function AdvanceCombination(var Combination: array of Integer;
  N: Integer): Boolean;
var
  K, I, J: Integer;
begin
  K := Length(Combination);
  // Element musi zostawić miejsce dla K - 1 - I większych od siebie.
  I := K - 1;
  while (I >= 0) and (Combination[I] = N - K + 1 + I) do
    Dec(I);
  if I < 0 then
    Exit(False);
  Inc(Combination[I]);
  for J := I + 1 to K - 1 do
    Combination[J] := Combination[J - 1] + 1;
  Result := True;
end;

procedure PrintCombination(const Combination: array of Integer);
var
  I: Integer;
begin
  for I := 0 to High(Combination) do
  begin
    if I > 0 then
      Write(' ');
    Write(Combination[I]);
  end;
  WriteLn;
end;

var
  Combination: array of Integer;
  N, K, I: Integer;
  CombinationCount: Int64 = 0;
begin
  Read(N, K);
  SetLength(Combination, K);
  for I := 0 to K - 1 do
    Combination[I] := I + 1;
  if K <= N then
    repeat
      PrintCombination(Combination);
      Inc(CombinationCount);
    until not AdvanceCombination(Combination, N);
  WriteLn(CombinationCount);
end.
