// Sito segmentowe: wyznacza liczby pierwsze z przedziału od a do b.
// Wejście: liczby całkowite a i b, gdzie 0 <= a <= b.
// Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  MinSegmentSize = 32768;

type
  TPrimes = array of Int64;
  TFlags = array of Boolean;

function CreateTrueFlags(Count: Integer): TFlags;
var
  I: Integer;
begin
  Result := nil;
  SetLength(Result, Count);
  for I := 0 to Count - 1 do
    Result[I] := True;
end;

// Komórka IsPrime[I] odpowiada liczbie Left + I.
procedure MarkMultiples(var IsPrime: TFlags; Left, P: Int64);
var
  Multiple: Int64;
begin
  // Pierwsza wielokrotność P od Left wzwyż, ale nie mniejsza od P * P.
  Multiple := Max(P * P, (Left + P - 1) div P * P);
  while Multiple - Left <= High(IsPrime) do
  begin
    IsPrime[Multiple - Left] := False;
    Inc(Multiple, P);
  end;
end;

function CollectPrimes(const IsPrime: TFlags; Left: Int64): TPrimes;
var
  I, Count: Integer;
begin
  Result := nil;
  SetLength(Result, Length(IsPrime));
  Count := 0;
  for I := 0 to High(IsPrime) do
    if IsPrime[I] then
    begin
      Result[Count] := Left + I;
      Inc(Count);
    end;
  SetLength(Result, Count);
end;

function FindBasePrimes(Limit: Integer): TPrimes;
var
  IsPrime: TFlags;
  P: Integer;
begin
  if Limit < 2 then
    Exit(nil);
  IsPrime := CreateTrueFlags(Limit + 1);
  IsPrime[0] := False;
  IsPrime[1] := False;
  for P := 2 to Trunc(Sqrt(Limit)) do
    if IsPrime[P] then
      MarkMultiples(IsPrime, 0, P);
  Result := CollectPrimes(IsPrime, 0);
end;

function SieveSegment(Left, Right: Int64; const BasePrimes: TPrimes): TPrimes;
var
  IsPrime: TFlags;
  P: Int64;
begin
  IsPrime := CreateTrueFlags(Right - Left + 1);
  for P in BasePrimes do
    MarkMultiples(IsPrime, Left, P);
  Result := CollectPrimes(IsPrime, Left);
end;

function SegmentedSieve(A, B: Int64): TPrimes;
var
  BasePrimes: TPrimes;
  Limit, SegmentSize: Integer;
  Left, Right: Int64;
begin
  Limit := Trunc(Sqrt(B));
  BasePrimes := FindBasePrimes(Limit);
  SegmentSize := Max(Limit, MinSegmentSize);
  Result := nil;
  // Zera i jedynki nic by nie wykreśliło, więc je pomijamy.
  Left := Max(A, 2);
  while Left <= B do
  begin
    Right := Min(Left + SegmentSize - 1, B);
    Result := Concat(Result, SieveSegment(Left, Right, BasePrimes));
    Left := Right + 1;
  end;
end;

var
  A, B: Int64;
  Primes: TPrimes;
  I: Integer;
begin
  Read(A, B);
  Primes := SegmentedSieve(A, B);
  WriteLn(Length(Primes));
  for I := 0 to High(Primes) do
  begin
    if I > 0 then
      Write(' ');
    Write(Primes[I]);
  end;
  WriteLn;
end.
