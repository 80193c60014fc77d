' Wiadro z żetonami: mieści b żetonów i dostaje r nowych na sekundę.
' Wejście: b, r i q, a potem q żądań: czas w milisekundach oraz koszt.
' Wyjście: dla każdego żądania TAK albo NIE z czasem oczekiwania.
Option Strict On

Imports System

Class TokenBucket
    ' Przez milisekundę przybywa dokładnie r tysięcznych części żetonu.
    Private Const UnitsPerToken As Long = 1000

    Private ReadOnly _maxUnits As Long
    Private ReadOnly _rate As Long
    Private _units As Long
    Private _lastRefillMs As Long

    Public Sub New(capacity As Long, rate As Long)
        _maxUnits = capacity * UnitsPerToken
        _rate = rate
        _units = _maxUnits
    End Sub

    ' Czasy żądań nie mogą maleć, a koszt przekraczać pojemności.
    Public Function TryAcquire(nowMs As Long, cost As Long) As Boolean
        RefillTokens(nowMs)
        Dim costUnits As Long = cost * UnitsPerToken
        If _units < costUnits Then
            Return False
        End If
        _units -= costUnits
        Return True
    End Function

    ' Liczy czas od ostatniego żądania i zaokrągla go w górę.
    Public Function GetWaitMs(cost As Long) As Long
        Dim missingUnits As Long = Math.Max(0L, cost * UnitsPerToken - _units)
        Return (missingUnits + _rate - 1) \ _rate
    End Function

    Private Sub RefillTokens(nowMs As Long)
        Dim elapsedMs As Long = nowMs - _lastRefillMs
        ' Dzielimy, bo po długiej przerwie iloczyn przekroczyłby zakres.
        If elapsedMs > (_maxUnits - _units) \ _rate Then
            _units = _maxUnits
        Else
            _units += elapsedMs * _rate
        End If
        _lastRefillMs = nowMs
    End Sub
End Class

Module Program
    Sub Main()
        Dim header As String() = Console.ReadLine().Split()
        Dim capacity As Long = Long.Parse(header(0))
        Dim rate As Long = Long.Parse(header(1))
        Dim requestCount As Integer = Integer.Parse(header(2))
        Dim bucket As New TokenBucket(capacity, rate)
        For i As Integer = 1 To requestCount
            Dim request As String() = Console.ReadLine().Split()
            Dim nowMs As Long = Long.Parse(request(0))
            Dim cost As Long = Long.Parse(request(1))
            If bucket.TryAcquire(nowMs, cost) Then
                Console.WriteLine("TAK")
            Else
                Console.WriteLine($"NIE {bucket.GetWaitMs(cost)}")
            End If
        Next
    End Sub
End Module
