// Wiadro z żetonami: mieści b żetonów i dostaje r nowych na sekundę.
// Wejście: b, r i q, a potem q żądań: czas w milisekundach oraz koszt.
// Wyjście: dla każdego żądania TAK albo NIE z czasem oczekiwania.
program Main;

{$mode objfpc}{$H+}

const
  // Przez milisekundę przybywa dokładnie r tysięcznych części żetonu.
  UnitsPerToken = 1000;

type
  TTokenBucket = record
    MaxUnits, Rate, Units, LastRefillMs: Int64;
  end;

function CreateBucket(Capacity, Rate: Int64): TTokenBucket;
begin
  Result.MaxUnits := Capacity * UnitsPerToken;
  Result.Rate := Rate;
  Result.Units := Result.MaxUnits;
  Result.LastRefillMs := 0;
end;

procedure RefillTokens(var Bucket: TTokenBucket; NowMs: Int64);
var
  ElapsedMs: Int64;
begin
  ElapsedMs := NowMs - Bucket.LastRefillMs;
  // Najpierw dzielimy, bo po długiej przerwie iloczyn przekroczyłby zakres.
  if ElapsedMs > (Bucket.MaxUnits - Bucket.Units) div Bucket.Rate then
    Bucket.Units := Bucket.MaxUnits
  else
    Inc(Bucket.Units, ElapsedMs * Bucket.Rate);
  Bucket.LastRefillMs := NowMs;
end;

// Czasy żądań nie mogą maleć, a koszt przekraczać pojemności.
function TryAcquire(var Bucket: TTokenBucket; NowMs, Cost: Int64): Boolean;
begin
  RefillTokens(Bucket, NowMs);
  Result := Bucket.Units >= Cost * UnitsPerToken;
  if Result then
    Dec(Bucket.Units, Cost * UnitsPerToken);
end;

// Liczy czas od ostatniego żądania i zaokrągla go w górę.
function GetWaitMs(const Bucket: TTokenBucket; Cost: Int64): Int64;
var
  MissingUnits: Int64;
begin
  MissingUnits := Cost * UnitsPerToken - Bucket.Units;
  if MissingUnits <= 0 then
    Exit(0);
  Result := (MissingUnits + Bucket.Rate - 1) div Bucket.Rate;
end;

var
  Bucket: TTokenBucket;
  Capacity, Rate, NowMs, Cost: Int64;
  RequestCount, I: Integer;
begin
  Read(Capacity, Rate, RequestCount);
  Bucket := CreateBucket(Capacity, Rate);
  for I := 1 to RequestCount do
  begin
    Read(NowMs, Cost);
    if TryAcquire(Bucket, NowMs, Cost) then
      WriteLn('TAK')
    else
      WriteLn('NIE ', GetWaitMs(Bucket, Cost));
  end;
end.
