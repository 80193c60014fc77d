' HyperLogLog: szacuje liczbę różnych słów za pomocą 2^p rejestrów.
' Wejście: p, długości dwóch strumieni, a potem ich słowa, po jednym w wierszu.
' Wyjście: oszacowania dla pierwszego strumienia, drugiego i obu razem.
Option Strict On

Imports System
Imports System.Numerics
Imports System.Text

Class HyperLogLog
    Private Const HashBits As Integer = 32
    Private Const HashMask As Long = &HFFFFFFFFL
    Private Const FnvOffset As Long = 2166136261
    Private Const FnvPrime As Long = 16777619
    Private Const MixMultiplier As Long = &H45D9F3B

    Private ReadOnly _precision As Integer
    Private ReadOnly _registers As Byte()

    Public Sub New(precision As Integer)
        _precision = precision
        _registers = New Byte((1 << precision) - 1) {}
    End Sub

    Public Sub Add(word As String)
        Dim hash As UInteger = HashWord(word)
        Dim suffixBits As Integer = HashBits - _precision
        Dim index As Integer = CInt(hash >> suffixBits)
        ' Ranga to liczba zer tuż za numerem rejestru powiększona o 1.
        Dim zeroCount As Integer =
            BitOperations.LeadingZeroCount(hash << _precision)
        Dim rank As Byte = CByte(Math.Min(zeroCount, suffixBits) + 1)
        _registers(index) = Math.Max(_registers(index), rank)
    End Sub

    Public Sub Merge(other As HyperLogLog)
        If other._precision <> _precision Then
            Throw New ArgumentException("other has a different precision")
        End If
        For i As Integer = 0 To _registers.Length - 1
            _registers(i) = Math.Max(_registers(i), other._registers(i))
        Next
    End Sub

    Public Function EstimateCount() As Double
        Dim inverseSum As Double = 0
        Dim emptyCount As Integer = 0
        For Each rank As Integer In _registers
            inverseSum += 2 ^ -rank
            If rank = 0 Then
                emptyCount += 1
            End If
        Next
        Dim m As Double = _registers.Length
        Dim alpha As Double = 0.7213 / (1 + 1.079 / m)
        Dim estimate As Double = alpha * m * m / inverseSum
        ' Mały zbiór dokładniej opisuje liczba pustych rejestrów.
        If estimate <= 2.5 * m AndAlso emptyCount > 0 Then
            Return m * Math.Log(m / emptyCount)
        End If
        Return estimate
    End Function

    Private Shared Function HashWord(word As String) As UInteger
        Dim hash As Long = FnvOffset
        For Each value As Byte In Encoding.UTF8.GetBytes(word)
            hash = ((hash Xor value) * FnvPrime) And HashMask
        Next
        ' Bez mieszania podobne słowa miałyby podobne początki haszy.
        hash = ((hash Xor (hash >> 16)) * MixMultiplier) And HashMask
        hash = ((hash Xor (hash >> 16)) * MixMultiplier) And HashMask
        Return CUInt(hash Xor (hash >> 16))
    End Function
End Class

Module Program
    Function ReadSketch(precision As Integer, count As Integer) As HyperLogLog
        Dim sketch As New HyperLogLog(precision)
        For i As Integer = 1 To count
            sketch.Add(Console.ReadLine().Trim())
        Next
        Return sketch
    End Function

    Sub Main()
        Dim header As String() = Console.ReadLine().Split()
        Dim precision As Integer = Integer.Parse(header(0))
        Dim firstCount As Integer = Integer.Parse(header(1))
        Dim secondCount As Integer = Integer.Parse(header(2))
        Dim first As HyperLogLog = ReadSketch(precision, firstCount)
        Dim second As HyperLogLog = ReadSketch(precision, secondCount)
        Console.WriteLine(Math.Round(first.EstimateCount()))
        Console.WriteLine(Math.Round(second.EstimateCount()))
        first.Merge(second)
        Console.WriteLine(Math.Round(first.EstimateCount()))
    End Sub
End Module
