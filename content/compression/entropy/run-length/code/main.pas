// Kodowanie długości serii (RLE): koduje napis i odtwarza go z kodu.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: pary (długość,znak), a pod nimi zdekodowany napis.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  // Długość serii ma się zmieścić w jednym bajcie.
  MaxRunLength = High(Byte);

type
  TRun = record
    Count: Byte;
    Symbol: Char;
  end;
  TRuns = array of TRun;

function EncodeRunLength(const Text: string): TRuns;
var
  RunCount, RunStart, RunEnd, Limit: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Text));
  RunCount := 0;
  RunStart := 1;
  while RunStart <= Length(Text) do
  begin
    Limit := Min(Length(Text) + 1, RunStart + MaxRunLength);
    RunEnd := RunStart + 1;
    while (RunEnd < Limit) and (Text[RunEnd] = Text[RunStart]) do
      Inc(RunEnd);
    Result[RunCount].Count := RunEnd - RunStart;
    Result[RunCount].Symbol := Text[RunStart];
    Inc(RunCount);
    // Znak, który nie wszedł do serii, rozpoczyna następną.
    RunStart := RunEnd;
  end;
  SetLength(Result, RunCount);
end;

function DecodeRunLength(const Runs: TRuns): string;
var
  Run: TRun;
begin
  Result := '';
  for Run in Runs do
    Result := Result + StringOfChar(Run.Symbol, Run.Count);
end;

var
  Text: string;
  Runs: TRuns;
  I: Integer;
begin
  ReadLn(Text);

  Runs := EncodeRunLength(Text);

  for I := 0 to High(Runs) do
  begin
    if I > 0 then
      Write(' ');
    Write('(', Runs[I].Count, ',', Runs[I].Symbol, ')');
  end;
  WriteLn;
  WriteLn(DecodeRunLength(Runs));
end.
