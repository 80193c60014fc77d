// Dekompozycja pierwiastkowa: dodawanie na przedziale i suma przedziału.
// Wejście: n, q, n liczb i q operacji: 0 l r x (dodaj x) lub 1 l r (suma).
// Wyjście: dla każdego zapytania suma przedziału [l, r).
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TValues = array of Int64;

  TSqrtDecomposition = class
  private
    FBlockSize: Integer;
    FValues, FSums: TValues;
    // Dodatki bloków są wliczone w sumy, ale nie w elementy.
    FPending: TValues;
    function IsFullBlock(Index, Stop: Integer): Boolean;
  public
    constructor Create(const Values: TValues);
    procedure AddToRange(Start, Stop: Integer; Delta: Int64);
    function GetSum(Start, Stop: Integer): Int64;
  end;

constructor TSqrtDecomposition.Create(const Values: TValues);
var
  BlockCount, I: Integer;
begin
  FValues := Copy(Values);
  FBlockSize := Max(1, Trunc(Sqrt(Length(Values))));
  BlockCount := (Length(Values) + FBlockSize - 1) div FBlockSize;
  // SetLength wypełnia nowe tablice zerami.
  SetLength(FSums, BlockCount);
  SetLength(FPending, BlockCount);
  for I := 0 to High(Values) do
    Inc(FSums[I div FBlockSize], Values[I]);
end;

// Krótszy ostatni blok zawsze obsługujemy element po elemencie.
function TSqrtDecomposition.IsFullBlock(Index, Stop: Integer): Boolean;
begin
  Result := (Index mod FBlockSize = 0) and (Index + FBlockSize <= Stop);
end;

procedure TSqrtDecomposition.AddToRange(Start, Stop: Integer; Delta: Int64);
var
  I, Block: Integer;
begin
  I := Start;
  while I < Stop do
  begin
    Block := I div FBlockSize;
    if IsFullBlock(I, Stop) then
    begin
      Inc(FPending[Block], Delta);
      Inc(FSums[Block], FBlockSize * Delta);
      Inc(I, FBlockSize);
    end
    else
    begin
      Inc(FValues[I], Delta);
      Inc(FSums[Block], Delta);
      Inc(I);
    end;
  end;
end;

function TSqrtDecomposition.GetSum(Start, Stop: Integer): Int64;
var
  I, Block: Integer;
begin
  Result := 0;
  I := Start;
  while I < Stop do
  begin
    Block := I div FBlockSize;
    if IsFullBlock(I, Stop) then
    begin
      Inc(Result, FSums[Block]);
      Inc(I, FBlockSize);
    end
    else
    begin
      Inc(Result, FValues[I] + FPending[Block]);
      Inc(I);
    end;
  end;
end;

var
  Values: TValues;
  Blocks: TSqrtDecomposition;
  N, Q, I, Operation, Start, Stop: Integer;
  Delta: Int64;
begin
  Read(N, Q);
  SetLength(Values, N);
  for I := 0 to N - 1 do
    Read(Values[I]);

  Blocks := TSqrtDecomposition.Create(Values);
  try
    for I := 1 to Q do
    begin
      Read(Operation, Start, Stop);
      if Operation = 0 then
      begin
        Read(Delta);
        Blocks.AddToRange(Start, Stop, Delta);
      end
      else
        WriteLn(Blocks.GetSum(Start, Stop));
    end;
  finally
    Blocks.Free;
  end;
end.
