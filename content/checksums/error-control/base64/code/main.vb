' Base64: zamienia dowolne bajty na drukowalny tekst i z powrotem.
' Wejście: wiersz do zakodowania, potem ewentualne wiersze do zdekodowania.
' Wyjście: zapis Base64, potem odzyskane bajty (szesnastkowo) albo BRAK.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Text
Imports Microsoft.VisualBasic

Module Program
    Const Alphabet As String =
        "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/"

    Function EncodeBase64(data As Byte()) As String
        Dim text As New StringBuilder()
        For i As Integer = 0 To data.Length - 1 Step 3
            Dim k As Integer = Math.Min(3, data.Length - i)
            Dim x As Integer = 0
            For j As Integer = 0 To k - 1
                ' Bez CInt wynik przesunięcia miałby tylko osiem bitów.
                x = x Or (CInt(data(i + j)) << (16 - 8 * j))
            Next
            ' Grupa k bajtów daje k + 1 znaków alfabetu; reszta to dopełnienie.
            For j As Integer = 0 To k
                text.Append(Alphabet((x >> (18 - 6 * j)) And 63))
            Next
            text.Append("="c, 3 - k)
        Next
        Return text.ToString()
    End Function

    ' Dla niepoprawnego napisu zwraca Nothing.
    Function DecodeBase64(text As String) As Byte()
        Dim digits As String = text.TrimEnd("="c)
        If text.Length Mod 4 <> 0 OrElse text.Length - digits.Length > 2 Then
            Return Nothing
        End If
        Dim data As New List(Of Byte)()
        Dim buffer As Integer = 0
        Dim bitCount As Integer = 0
        For Each digit As Char In digits
            Dim value As Integer = Alphabet.IndexOf(digit)
            If value < 0 Then
                Return Nothing
            End If
            ' Na odczyt czeka najwyżej 12 bitów, więc starsze odrzucamy.
            buffer = ((buffer << 6) Or value) And &HFFF
            bitCount += 6
            If bitCount >= 8 Then
                bitCount -= 8
                data.Add(CByte((buffer >> bitCount) And &HFF))
            End If
        Next
        Return data.ToArray()
    End Function

    Sub Main()
        Console.InputEncoding = Encoding.UTF8
        Dim line As String = If(Console.ReadLine(), "")
        Console.WriteLine(EncodeBase64(Encoding.UTF8.GetBytes(line)))

        Dim encodedLines As String() = Console.In.ReadToEnd().Split(
            {vbCr, vbLf}, StringSplitOptions.RemoveEmptyEntries)
        For Each text As String In encodedLines
            Dim data As Byte() = DecodeBase64(text)
            If data Is Nothing Then
                Console.WriteLine("BRAK")
            Else
                Console.WriteLine(Convert.ToHexStringLower(data))
            End If
        Next
    End Sub
End Module
