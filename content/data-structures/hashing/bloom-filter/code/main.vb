' Filtr Blooma: przybliżony zbiór słów zapisany w m bitach.
' Wejście: m, k i q, a potem q poleceń: + słowo (dodaj), ? słowo (sprawdź).
' Wyjście: dla każdego pytania TAK (być może jest) lub NIE (na pewno nie ma).
Option Strict On

Imports System
Imports System.Collections
Imports System.Text

Class BloomFilter
    ' Przepełnienie zgłosiłoby wyjątek, więc mnożymy w typie Long z maską.
    Private Const FnvOffset As Long = 2166136261
    Private Const FnvPrime As Long = 16777619
    Private Const MixMultiplier As Long = &H45D9F3B
    Private Const Mask32 As Long = &HFFFFFFFFL

    Private ReadOnly _bits As BitArray
    Private ReadOnly _hashCount As Integer

    Public Sub New(bitCount As Integer, hashCount As Integer)
        _bits = New BitArray(bitCount)
        _hashCount = hashCount
    End Sub

    Public Sub Add(word As String)
        For seed As Integer = 0 To _hashCount - 1
            _bits(CInt(HashWord(word, seed) Mod _bits.Length)) = True
        Next
    End Sub

    Public Function MightContain(word As String) As Boolean
        For seed As Integer = 0 To _hashCount - 1
            If Not _bits(CInt(HashWord(word, seed) Mod _bits.Length)) Then
                Return False
            End If
        Next
        Return True
    End Function

    Private Shared Function HashWord(word As String, seed As Integer) As Long
        ' Ziarno poprzedza bajty słowa, więc każde daje inną funkcję.
        Dim hash As Long = ((FnvOffset Xor seed) * FnvPrime) And Mask32
        For Each value As Byte In Encoding.UTF8.GetBytes(word)
            hash = ((hash Xor value) * FnvPrime) And Mask32
        Next
        ' Mieszanie uzależnia młodsze bity wyniku od starszych.
        hash = ((hash Xor (hash >> 16)) * MixMultiplier) And Mask32
        hash = ((hash Xor (hash >> 16)) * MixMultiplier) And Mask32
        Return hash Xor (hash >> 16)
    End Function
End Class

Module Program
    Sub Main()
        Dim header As String() = Console.ReadLine().Split()
        Dim bitCount As Integer = Integer.Parse(header(0))
        Dim hashCount As Integer = Integer.Parse(header(1))
        Dim commandCount As Integer = Integer.Parse(header(2))
        Dim filter As New BloomFilter(bitCount, hashCount)
        For i As Integer = 1 To commandCount
            Dim tokens As String() = Console.ReadLine().Split()
            Dim word As String = tokens(1)
            If tokens(0) = "+" Then
                filter.Add(word)
            Else
                Console.WriteLine(If(filter.MightContain(word), "TAK", "NIE"))
            End If
        Next
    End Sub
End Module
