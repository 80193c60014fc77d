' Kod Hamminga: dodaje bity kontrolne i naprawia pojedyncze przekłamanie.
' Wejście: q, a potem q poleceń: „K dane” (koduj) albo „D słowo” (dekoduj).
' Wyjście: dla K słowo kodowe, dla D dane i syndrom albo BRAK.
Option Strict On

Imports System
Imports System.Linq
Imports System.Text

Module Program
    ' Pozycje liczymy od 1; bity kontrolne stoją na potęgach dwójki.
    Function IsCheckPosition(position As Integer) As Boolean
        Return (position And (position - 1)) = 0
    End Function

    Function ComputeSyndrome(word As String) As Integer
        Dim syndrome As Integer = 0
        For position As Integer = 1 To word.Length
            If word(position - 1) = "1"c Then
                syndrome = syndrome Xor position
            End If
        Next
        Return syndrome
    End Function

    Function EncodeHamming(data As String) As String
        Dim word As New StringBuilder()
        For Each bit As Char In data
            While IsCheckPosition(word.Length + 1)
                word.Append("0"c)
            End While
            word.Append(bit)
        Next
        ' Jedynka na pozycji p zeruje w syndromie bit o wadze p.
        Dim syndrome As Integer = ComputeSyndrome(word.ToString())
        Dim p As Integer = 1
        While p <= word.Length
            If (syndrome And p) <> 0 Then
                word(p - 1) = "1"c
            End If
            p *= 2
        End While
        Return word.ToString()
    End Function

    ' Zwraca False, gdy syndrom wskazuje poza słowo.
    Function TryDecodeHamming(word As String, ByRef data As String,
                              ByRef syndrome As Integer) As Boolean
        syndrome = ComputeSyndrome(word)
        If syndrome > word.Length Then
            Return False
        End If
        Dim bits As Char() = word.ToCharArray()
        If syndrome <> 0 Then
            bits(syndrome - 1) = If(bits(syndrome - 1) = "0"c, "1"c, "0"c)
        End If
        Dim dataBits = bits.Where(Function(bit, i) Not IsCheckPosition(i + 1))
        data = New String(dataBits.ToArray())
        Return True
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim queryCount As Integer = Integer.Parse(tokens(0))
        For i As Integer = 0 To queryCount - 1
            Dim command As String = tokens(2 * i + 1)
            Dim bits As String = tokens(2 * i + 2)
            Dim data As String = ""
            Dim syndrome As Integer = 0
            If command = "K" Then
                Console.WriteLine(EncodeHamming(bits))
            ElseIf TryDecodeHamming(bits, data, syndrome) Then
                Console.WriteLine($"{data} {syndrome}")
            Else
                Console.WriteLine("BRAK")
            End If
        Next
    End Sub
End Module
