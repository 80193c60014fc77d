' Sito segmentowe: wyznacza liczby pierwsze z przedziału od a do b.
' Wejście: liczby całkowite a i b, gdzie 0 <= a <= b.
' Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.
Option Strict On

Imports System
Imports System.Collections
Imports System.Collections.Generic

Module Program
    Const MinSegmentSize As Integer = 32768

    Function FindBasePrimes(limit As Integer) As List(Of Long)
        Dim primes As New List(Of Long)
        Dim isPrime As New BitArray(limit + 1, True)
        For p As Integer = 2 To limit
            If isPrime(p) Then
                primes.Add(p)
                For multiple As Long = CLng(p) * p To limit Step p
                    isPrime(CInt(multiple)) = False
                Next
            End If
        Next
        Return primes
    End Function

    Iterator Function SieveSegment(
        left As Long, right As Long, basePrimes As List(Of Long)
    ) As IEnumerable(Of Long)
        Dim isPrime As New BitArray(CInt(right - left + 1), True)
        For Each p As Long In basePrimes
            ' Pierwsza wielokrotność p od left wzwyż, ale nie mniejsza od p * p.
            Dim start As Long = Math.Max(p * p, ((left + p - 1) \ p) * p)
            For multiple As Long = start To right Step p
                isPrime(CInt(multiple - left)) = False
            Next
        Next
        For i As Integer = 0 To isPrime.Length - 1
            If isPrime(i) Then
                Yield left + i
            End If
        Next
    End Function

    Function SegmentedSieve(a As Long, b As Long) As List(Of Long)
        Dim limit As Integer = CInt(Math.Floor(Math.Sqrt(b)))
        Dim basePrimes As List(Of Long) = FindBasePrimes(limit)
        Dim segmentSize As Integer = Math.Max(limit, MinSegmentSize)
        Dim primes As New List(Of Long)
        ' Zera i jedynki nic by nie wykreśliło, więc je pomijamy.
        For left As Long = Math.Max(a, 2L) To b Step segmentSize
            Dim right As Long = Math.Min(left + segmentSize - 1, b)
            primes.AddRange(SieveSegment(left, right, basePrimes))
        Next
        Return primes
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim a As Long = Long.Parse(tokens(0))
        Dim b As Long = Long.Parse(tokens(1))
        Dim primes As List(Of Long) = SegmentedSieve(a, b)
        Console.WriteLine(primes.Count)
        Console.WriteLine(String.Join(" ", primes))
    End Sub
End Module
