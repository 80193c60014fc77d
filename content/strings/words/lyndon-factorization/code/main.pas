// Algorytm Duvala: rozkład Lyndona i minimalna rotacja napisu.
// Wejście: jeden wiersz małych liter od a do z.
// Wyjście: czynniki rozkładu, a pod nimi minimalna rotacja.
program Main;

{$mode objfpc}{$H+}

type
  TFactors = array of string;

function FindLyndonFactors(const S: string): TFactors;
var
  FactorCount, Period, I, J, K: Integer;
begin
  Result := nil;
  SetLength(Result, Length(S));
  FactorCount := 0;
  I := 1;
  while I <= Length(S) do
  begin
    K := I;
    J := I + 1;
    // Znaki od I do J - 1 powtarzają słowo Lyndona o długości J - K.
    while (J <= Length(S)) and (S[J] >= S[K]) do
    begin
      // Większy znak skleja cały fragment w jedno słowo Lyndona.
      if S[J] > S[K] then
        K := I
      else
        Inc(K);
      Inc(J);
    end;
    // Odcinamy pełne kopie, a niedokończoną przeczytamy od nowa.
    Period := J - K;
    while I <= K do
    begin
      Result[FactorCount] := Copy(S, I, Period);
      Inc(FactorCount);
      Inc(I, Period);
    end;
  end;
  SetLength(Result, FactorCount);
end;

function FindMinimalRotation(const S: string): string;
var
  Doubled, Factor: string;
  Start: Integer;
begin
  Doubled := S + S;
  Start := 1;
  // Szukamy ostatniego czynnika, który zaczyna się w pierwszej połowie.
  for Factor in FindLyndonFactors(Doubled) do
  begin
    if Start + Length(Factor) > Length(S) then
      Break;
    Inc(Start, Length(Factor));
  end;
  Result := Copy(Doubled, Start, Length(S));
end;

var
  Line, Factor, Separator: string;
begin
  ReadLn(Line);
  Separator := '';
  for Factor in FindLyndonFactors(Line) do
  begin
    Write(Separator, Factor);
    Separator := ' ';
  end;
  WriteLn;
  WriteLn(FindMinimalRotation(Line));
end.
