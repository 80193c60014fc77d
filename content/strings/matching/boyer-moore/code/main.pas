// Algorytm Boyera-Moore'a z regułami złego znaku, dobrego sufiksu i Galila.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
program Main;

{$mode objfpc}{$H+}

uses
  Math, StrUtils, Types;

function ComputeZFunction(const Text: string): TIntegerDynArray;
var
  Left, Right, I, K: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Text));
  Result[0] := Length(Text);
  Left := 0;
  Right := 0;
  for I := 1 to High(Result) do
  begin
    K := 0;
    if I < Right then
      K := Min(Result[I - Left], Right - I);
    while (I + K < Length(Text)) and (Text[K + 1] = Text[I + K + 1]) do
      Inc(K);
    Result[I] := K;
    if I + K > Right then
    begin
      Left := I;
      Right := I + K;
    end;
  end;
end;

// Element K to skok po dopasowaniu K ostatnich znaków wzorca.
function ComputeSuffixShifts(const Pattern: string): TIntegerDynArray;
var
  Z: TIntegerDynArray;
  M, K, Shift: Integer;
begin
  M := Length(Pattern);
  Z := ComputeZFunction(ReverseString(Pattern));
  Result := nil;
  SetLength(Result, M + 1);
  Result[0] := M;
  // Skoki, po których pod dobrym sufiksem zostaje początek wzorca.
  for K := 1 to M do
    if (K < M) and (Z[M - K] = K) then
      Result[K] := M - K
    else
      Result[K] := Result[K - 1];
  // Skoki do pełnej kopii sufiksu; krótsze nadpisują dłuższe.
  for Shift := M - 1 downto 1 do
    Result[Z[Shift]] := Shift;
end;

function SearchBoyerMoore(const Text, Pattern: string): TIntegerDynArray;
var
  LastIndex: array[Char] of Integer;
  SuffixShifts: TIntegerDynArray;
  Symbol: Char;
  M, Period, Count, Start, KnownLength, J: Integer;
begin
  M := Length(Pattern);
  // Znaki napisu mają w Pascalu indeksy od 1, więc 0 oznacza brak znaku.
  for Symbol := Low(Char) to High(Char) do
    LastIndex[Symbol] := 0;
  for J := 1 to M do
    LastIndex[Pattern[J]] := J;
  SuffixShifts := ComputeSuffixShifts(Pattern);
  Period := SuffixShifts[M];

  Result := nil;
  SetLength(Result, Length(Text));
  Count := 0;
  Start := 0;
  KnownLength := 0;
  while Start + M <= Length(Text) do
  begin
    J := M;
    while (J > KnownLength) and (Pattern[J] = Text[Start + J]) do
      Dec(J);
    if J = KnownLength then
    begin
      Result[Count] := Start;
      Inc(Count);
      Inc(Start, Period);
      // Po skoku o okres początek wzorca pasuje bez sprawdzania.
      KnownLength := M - Period;
    end
    else
    begin
      Inc(Start, Max(J - LastIndex[Text[Start + J]], SuffixShifts[M - J]));
      KnownLength := 0;
    end;
  end;
  SetLength(Result, Count);
end;

var
  Text, Pattern: string;
  Positions: TIntegerDynArray;
  I: Integer;
begin
  ReadLn(Text);
  ReadLn(Pattern);

  Positions := SearchBoyerMoore(Text, Pattern);

  WriteLn(Length(Positions));
  for I := 0 to High(Positions) do
  begin
    if I > 0 then
      Write(' ');
    Write(Positions[I]);
  end;
  WriteLn;
end.
