// Najdłuższy podciąg ściśle rosnący w czasie O(n log n).
// Wejście: n, a potem n liczb.
// Wyjście: długość podciągu, a pod nią jego elementy.
program Main;

{$mode objfpc}{$H+}

const
  None = -1;

type
  TIntegers = array of Integer;

// Zwraca, ile spośród Count pierwszych elementów jest mniejszych od Value.
function FindLowerBound(const Sorted: array of Integer;
  Count, Value: Integer): Integer;
var
  Left, Right, Middle: Integer;
begin
  Left := 0;
  Right := Count;
  while Left < Right do
  begin
    Middle := Left + (Right - Left) div 2;
    if Sorted[Middle] < Value then
      Left := Middle + 1
    else
      Right := Middle;
  end;
  Result := Left;
end;

function FindLongestIncreasing(const Values: array of Integer): TIntegers;
var
  // Tails[K] to najmniejsza końcówka podciągu rosnącego długości K + 1.
  Tails: TIntegers = nil;
  TailIndexes: TIntegers = nil;
  Previous: TIntegers = nil;
  TailCount, I, K: Integer;
begin
  Result := nil;
  if Length(Values) = 0 then
    Exit;
  SetLength(Tails, Length(Values));
  SetLength(TailIndexes, Length(Values));
  SetLength(Previous, Length(Values));
  TailCount := 0;
  for I := 0 to High(Values) do
  begin
    K := FindLowerBound(Tails, TailCount, Values[I]);
    if K > 0 then
      Previous[I] := TailIndexes[K - 1]
    else
      Previous[I] := None;
    Tails[K] := Values[I];
    TailIndexes[K] := I;
    if K = TailCount then
      Inc(TailCount);
  end;

  // Same końcówki nie muszą tworzyć podciągu, więc idziemy po poprzednikach.
  SetLength(Result, TailCount);
  I := TailIndexes[TailCount - 1];
  for K := TailCount - 1 downto 0 do
  begin
    Result[K] := Values[I];
    I := Previous[I];
  end;
end;

var
  Values, Subsequence: TIntegers;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  Subsequence := FindLongestIncreasing(Values);

  WriteLn(Length(Subsequence));
  for I := 0 to High(Subsequence) do
  begin
    if I > 0 then
      Write(' ');
    Write(Subsequence[I]);
  end;
  WriteLn;
end.
