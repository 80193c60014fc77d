// Mnożenie pisemne dużych liczb w blokach po 4 cyfry, od najmłodszego.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: iloczyn a * b.
program Main;

{$mode objfpc}{$H+}

uses
  Math, SysUtils;

const
  Base = 10000;
  BlockWidth = 4;

type
  TBlocks = array of Integer;

function MultiplyBig(const A, B: TBlocks): TBlocks;
var
  Column, Carry, Count, I, J: Integer;
begin
  Count := Length(A) + Length(B);
  Result := nil;
  SetLength(Result, Count);
  for J := 0 to High(B) do
  begin
    Carry := 0;
    for I := 0 to High(A) do
    begin
      // Ta suma jest zawsze mniejsza od Base * Base.
      Column := Result[I + J] + A[I] * B[J] + Carry;
      Result[I + J] := Column mod Base;
      Carry := Column div Base;
    end;
    Result[Length(A) + J] := Carry;
  end;
  while (Count > 1) and (Result[Count - 1] = 0) do
    Dec(Count);
  SetLength(Result, Count);
end;

function ParseNumber(const Line: string): TBlocks;
var
  First, Last, I: Integer;
begin
  Result := nil;
  SetLength(Result, (Length(Line) + BlockWidth - 1) div BlockWidth);
  for I := 0 to High(Result) do
  begin
    Last := Length(Line) - I * BlockWidth;
    First := Max(1, Last - BlockWidth + 1);
    Result[I] := StrToInt(Copy(Line, First, Last - First + 1));
  end;
end;

// Wszystkie bloki poza najstarszym dopełniamy zerami.
function FormatNumber(const Blocks: TBlocks): string;
var
  I: Integer;
begin
  Result := IntToStr(Blocks[High(Blocks)]);
  for I := High(Blocks) - 1 downto 0 do
    Result := Result + Format('%.*d', [BlockWidth, Blocks[I]]);
end;

var
  Line: string;
  A, B: TBlocks;
begin
  ReadLn(Line);
  A := ParseNumber(Trim(Line));
  ReadLn(Line);
  B := ParseNumber(Trim(Line));
  WriteLn(FormatNumber(MultiplyBig(A, B)));
end.
